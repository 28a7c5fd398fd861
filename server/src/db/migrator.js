import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/mysql2/migrator';

import { closeDatabase, openDatabase } from './client.js';
import { hasErrorCode } from './errors.js';

const MIGRATION_OPTIONS = {
  migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)),
  migrationsTable: 'schema_migrations',
};

export const applyMigrations = async databaseUrl => {
  const db = openDatabase(databaseUrl);
  try {
    await migrate(db, MIGRATION_OPTIONS);
  } finally {
    await closeDatabase(db);
  }
};

export const assertMigrated = async db => {
  const appliedCount = await db
    .$count(sql`${sql.identifier(MIGRATION_OPTIONS.migrationsTable)}`)
    .catch(error =>
      hasErrorCode(error, 'ER_NO_SUCH_TABLE') ? 0 : Promise.reject(error),
    );
  if (appliedCount < readMigrationFiles(MIGRATION_OPTIONS).length) {
    throw new Error(
      'The database schema is out of date. Run "npm run migrate".',
    );
  }
};
