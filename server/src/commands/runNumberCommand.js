import { parsePossibleNumber } from '@stillwell/domain';

import { readConfig } from '../config/index.js';
import { closeDatabase, openDatabase } from '../db/client.js';
import { assertMigrated } from '../db/migrator.js';
import { runCommand } from './runCommand.js';

const readNumberArgument = scriptName => {
  try {
    // An unquoted number arrives as one argument per group of digits.
    return parsePossibleNumber(process.argv.slice(2).join(' '));
  } catch (error) {
    throw new Error(
      `${error.message}. Usage: npm run ${scriptName} -- <number with country code>`,
    );
  }
};

/**
 * Runs the npm script `scriptName`, whose argument is a phone number, and prints
 * the result of `callback(context, phoneE164)`.
 */
export const runNumberCommand = (scriptName, callback) =>
  runCommand(async () => {
    const phoneE164 = readNumberArgument(scriptName);
    const config = readConfig(process.env);
    const db = openDatabase(config.databaseUrl);
    await assertMigrated(db);
    const context = { db, config, clock: { now: Date.now } };
    console.log(await callback(context, phoneE164));
    await closeDatabase(db);
  });
