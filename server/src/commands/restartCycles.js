import { restartAllCycles } from '../application/cycle/restore.js';
import { readDatabaseUrl } from '../config/index.js';
import { closeDatabase, openDatabase } from '../db/client.js';
import { assertMigrated } from '../db/migrator.js';
import { runCommand } from './runCommand.js';

runCommand(async () => {
  const db = openDatabase(readDatabaseUrl(process.env));
  await assertMigrated(db);
  const accountCount = await restartAllCycles({ db, clock: { now: Date.now } });
  await closeDatabase(db);
  console.log(
    `Restarted the running cycles and raised the revisions. Accounts: ${accountCount}.`,
  );
});
