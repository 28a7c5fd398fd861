import { getTableColumns, sql } from 'drizzle-orm';

import { prepareQuery } from './client.js';

/**
 * Returns `(db, rows) => promise`, which inserts or overwrites whole rows of
 * `table` in one statement. The rows travel as one nested-array parameter that
 * mysql2 expands, so the SQL is built once for any number of rows.
 */
export const prepareUpsert = table => {
  const columns = Object.entries(getTableColumns(table));
  const executeUpsert = prepareQuery(db =>
    db
      .insert(table)
      .select(sql`values ${sql.placeholder('values')}`)
      .onDuplicateKeyUpdate({
        set: Object.fromEntries(
          columns.map(([key, column]) => [key, sql`values(${column})`]),
        ),
      }),
  );
  return async (db, rows) => {
    if (rows.length > 0) {
      const values = rows.map(row => columns.map(([key]) => row[key] ?? null));
      await executeUpsert(db, { values });
    }
  };
};
