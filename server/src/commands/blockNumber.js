import { blockNumber } from '../application/contacts/contactRemovals.js';
import { readConfig } from '../config/index.js';
import { closeDatabase, openDatabase } from '../db/client.js';
import { runCommand } from './runCommand.js';

runCommand(async () => {
  // An unquoted number arrives as one argument per group of digits.
  const phoneInput = process.argv.slice(2).join(' ');
  if (!phoneInput) {
    throw new Error(
      'Usage: npm run block-number -- <number with country code>',
    );
  }
  const config = readConfig(process.env);
  const db = openDatabase(config.databaseUrl);
  const listCount = await blockNumber(
    { db, config, clock: { now: Date.now } },
    phoneInput,
  );
  await closeDatabase(db);
  console.log(`Blocked the number. Contact lists that held it: ${listCount}.`);
});
