// Runs the command in the arguments with DATABASE_URL set to a temporary server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startDatabaseServer } from './databaseServer.js';

const runWithDatabaseServer = async ([command, ...args]) => {
  const databaseServer = await startDatabaseServer();
  try {
    const env = { ...process.env, DATABASE_URL: databaseServer.url };
    const [code] = await once(
      spawn(command, args, { env, stdio: 'inherit' }),
      'exit',
    );
    process.exitCode = code ?? 1;
  } finally {
    await databaseServer.close();
  }
};

runWithDatabaseServer(process.argv.slice(2));
