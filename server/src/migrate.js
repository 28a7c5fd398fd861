import { runCommand } from './commands/runCommand.js';
import { readDatabaseUrl } from './config/index.js';
import { applyMigrations } from './db/migrator.js';

runCommand(async () => {
  await applyMigrations(readDatabaseUrl(process.env));
  console.log('The database schema is up to date.');
});
