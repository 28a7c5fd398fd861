import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { startProcess } from './childProcess.js';
import { findFreePorts } from './ports.js';

const MYSQLD = process.env.MYSQLD || 'mysqld';
// Not UTC, so that a time taken from SQL would fail a test.
const TIME_ZONE = '+09:00';

const initializeDataDirectory = options => {
  const isMariaDb = execFileSync(MYSQLD, ['--version']).includes('MariaDB');
  const [command, option] = isMariaDb
    ? ['mariadb-install-db', '--auth-root-authentication-method=normal']
    : [MYSQLD, '--initialize-insecure'];
  execFileSync(command, [...options, option], { stdio: 'pipe' });
};

/** Starts a temporary MySQL or MariaDB server: the program MYSQLD, or mysqld on PATH. */
export const startDatabaseServer = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'stillwell-mysqld-'));
  const options = [
    '--no-defaults',
    `--user=${userInfo().username}`,
    `--datadir=${join(directory, 'data')}`,
  ];
  initializeDataDirectory(options);
  const [port] = await findFreePorts(1);

  let serverProcess;
  const start = () => {
    serverProcess = startProcess([
      MYSQLD,
      ...options,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      `--socket=${join(directory, 'socket')}`,
      `--default-time-zone=${TIME_ZONE}`,
      '--loose-mysqlx=OFF',
    ]);
    return serverProcess.waitForOutput(/ready for connections/);
  };
  await start();
  return {
    url: `mysql://root@127.0.0.1:${port}`,
    restart: async signal => {
      await serverProcess.stop(signal);
      await start();
    },
    close: async () => {
      await serverProcess.stop('SIGKILL');
      await rm(directory, { recursive: true });
    },
  };
};
