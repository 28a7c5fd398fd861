import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { startProcess } from '../support/childProcess.js';
import { findFreePorts, waitForPort } from '../support/ports.js';
import { listReceivedMessages } from './fakeSmscLog.js';

// Adds the program directories of Debian's kannel and kannel-extras packages.
const PATH = `${process.env.PATH}:/usr/sbin:/usr/lib/kannel/test`;

const buildSmscGroup = port => `
group = smsc
smsc = fake
smsc-id = fake
port = ${port}
connect-allow-ip = 127.0.0.1
`;

/** Runs docs/kannel.conf with fakesmsc, changing only its ports and directory. */
export const startKannel = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'stillwell-kannel-'));
  const [adminPort, smsboxPort, sendsmsPort, smscPort] = await findFreePorts(4);
  const replacements = {
    13000: adminPort,
    13001: smsboxPort,
    13013: sendsmsPort,
    '/var/spool/kannel': directory,
  };
  const readDocsFile = async name =>
    (
      await readFile(new URL(`../../docs/${name}`, import.meta.url), 'utf8')
    ).replace(
      new RegExp(Object.keys(replacements).join('|'), 'g'),
      match => replacements[match],
    );
  const configPath = join(directory, 'kannel.conf');
  await writeFile(
    configPath,
    (await readDocsFile('kannel.conf')) + buildSmscGroup(smscPort),
  );
  await Promise.all(['store', 'dlr'].map(name => mkdir(join(directory, name))));

  const programs = [];
  const startProgram = async (command, readyPattern) => {
    const program = startProcess(command, { PATH });
    programs.push(program);
    await program.waitForOutput(readyPattern);
    return program;
  };
  const close = async () => {
    await Promise.all(programs.map(({ stop }) => stop('SIGKILL')));
    await rm(directory, { recursive: true });
  };

  try {
    await startProgram(['bearerbox', configPath], /Start-up done/);
    await waitForPort(smsboxPort);
    await startProgram(['smsbox', configPath], /Connected to bearerbox/);
    const smsc = await startProgram(
      [
        'fakesmsc',
        '-H',
        '127.0.0.1',
        '-r',
        smscPort,
        '-m',
        '0',
        '0 0 text unused',
      ],
      /fakesmsc starting/,
    );
    return {
      environment: parseEnv(await readDocsFile('kannel.env')),
      listMessages: () => listReceivedMessages(smsc.getOutput()),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
