import { readConfig } from '../config/index.js';
import { closeDatabase, openDatabase } from '../db/client.js';
import { runCommand } from './runCommand.js';

/**
 * Runs the npm script `scriptName`, whose argument is a phone number, and prints
 * the result of `callback(context, phoneInput)`.
 */
export const runNumberCommand = (scriptName, callback) =>
  runCommand(async () => {
    // An unquoted number arrives as one argument per group of digits.
    const phoneInput = process.argv.slice(2).join(' ');
    if (!phoneInput) {
      throw new Error(
        `Usage: npm run ${scriptName} -- <number with country code>`,
      );
    }
    const config = readConfig(process.env);
    const db = openDatabase(config.databaseUrl);
    const context = { db, config, clock: { now: Date.now } };
    console.log(await callback(context, phoneInput));
    await closeDatabase(db);
  });
