import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { executeStatements } from '../../dev/database.js';
import { applyMigrations } from '../../server/src/db/migrator.js';
import { startProcess } from './childProcess.js';
import { findFreePorts } from './ports.js';

const MYSQLD = process.env.MYSQLD || 'mysqld';
// Not UTC, so that a time taken from SQL would fail a test.
const TIME_ZONE = '+09:00';

const executeFile = promisify(execFile);

const initializeDataDirectory = async options => {
  const { stdout: version } = await executeFile(MYSQLD, ['--version']);
  const [command, option] = version.includes('MariaDB')
    ? ['mariadb-install-db', '--auth-root-authentication-method=normal']
    : [MYSQLD, '--initialize-insecure'];
  await executeFile(command, [...options, option]);
};

/**
 * Starts a temporary MySQL or MariaDB server with the command-line
 * `extraOptions`: the program MYSQLD, or mysqld on PATH.
 */
export const startDatabaseServer = async (extraOptions = []) => {
  const directory = await mkdtemp(join(tmpdir(), 'stillwell-mysqld-'));
  const options = [
    '--no-defaults',
    `--user=${userInfo().username}`,
    `--datadir=${join(directory, 'data')}`,
    ...extraOptions,
  ];
  await initializeDataDirectory(options);
  const [port] = await findFreePorts(1);

  let serverProcess;
  const start = (overridingOptions = []) => {
    serverProcess = startProcess([
      MYSQLD,
      ...options,
      '--bind-address=127.0.0.1',
      `--port=${port}`,
      `--socket=${join(directory, 'socket')}`,
      `--default-time-zone=${TIME_ZONE}`,
      '--loose-mysqlx=OFF',
      ...overridingOptions,
    ]);
    return serverProcess.waitForOutput(/ready for connections/);
  };
  await start();
  const url = `mysql://root@127.0.0.1:${port}`;
  return {
    url,
    /** Creates and migrates `databaseName`, and returns the URL of a login limited to it. */
    createDatabase: async databaseName => {
      const user = `${databaseName}@'127.0.0.1'`;
      await executeStatements(url, [
        `CREATE DATABASE ${databaseName}`,
        `CREATE USER ${user} IDENTIFIED BY 'password'`,
        `GRANT ALL ON ${databaseName}.* TO ${user}`,
      ]);
      await applyMigrations(`${url}/${databaseName}`);
      return `mysql://${databaseName}:password@127.0.0.1:${port}/${databaseName}`;
    },
    restart: async (signal, overridingOptions) => {
      await serverProcess.stop(signal);
      await start(overridingOptions);
    },
    close: async () => {
      await serverProcess.stop('SIGKILL');
      await rm(directory, { recursive: true });
    },
  };
};
