import { createConnection, escapeId } from 'mysql2/promise';

import { applyMigrations } from '../server/src/db/migrator.js';
import {
  blockedNumbers,
  hashKeys,
  heartbeats,
  rateLimits,
  signInCodes,
  users,
} from '../server/src/db/schema.js';

const DEFAULT_SERVER_URL = 'mysql://root@127.0.0.1:3306';

// Only the server in DATABASE_URL is used, never the database that it names.
const getDatabaseUrl = databaseName => {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
};

export const executeStatements = async (databaseUrl, statements) => {
  const connection = await createConnection(databaseUrl);
  try {
    for (const statement of statements) {
      await connection.query(statement);
    }
  } finally {
    await connection.end();
  }
};

const executeOnServer = statement =>
  executeStatements(getDatabaseUrl(''), [statement]);

/** Creates and migrates `databaseName` if needed, and returns its URL. */
export const createDatabase = async databaseName => {
  await executeOnServer(
    `CREATE DATABASE IF NOT EXISTS ${escapeId(databaseName)}`,
  );
  const databaseUrl = getDatabaseUrl(databaseName);
  await applyMigrations(databaseUrl);
  return databaseUrl;
};

export const dropDatabase = databaseName =>
  executeOnServer(`DROP DATABASE IF EXISTS ${escapeId(databaseName)}`);

export const deleteAllRows = async db => {
  for (const table of [
    users,
    signInCodes,
    rateLimits,
    blockedNumbers,
    hashKeys,
    heartbeats,
  ]) {
    await db.delete(table);
  }
};
