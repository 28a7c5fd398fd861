import { drizzle } from 'drizzle-orm/mysql2';
import { createPool } from 'mysql2/promise';
import pRetry from 'p-retry';

const DRIZZLE_OPTIONS = { casing: 'snake_case' };

const DEADLOCK_RETRY_OPTIONS = {
  retries: 8,
  minTimeout: 5,
  randomize: true,
  shouldRetry: ({ error }) => error.cause?.code === 'ER_LOCK_DEADLOCK',
};

export const openDatabase = (databaseUrl, connectionLimit = 1) => {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit,
    charset: 'utf8mb4',
    // Detects a database host that vanished without closing its connections.
    keepAliveInitialDelay: 10_000,
    // Drizzle's own error carries the stack; capturing one per query is costly.
    trace: false,
  });
  pool.on('connection', connection =>
    connection.query(
      'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
      error => error && connection.destroy(),
    ),
  );
  return drizzle(pool, DRIZZLE_OPTIONS);
};

export const closeDatabase = db => db.$client.end();

const memoizeByObject = createValue => {
  const values = new WeakMap();
  return key => {
    if (!values.has(key)) {
      values.set(key, createValue(key));
    }
    return values.get(key);
  };
};

// db.transaction() creates a Drizzle instance per call, which no prepared query
// could outlive. One instance per pooled connection keeps them valid.
const getConnectionDatabase = memoizeByObject(connection =>
  drizzle(connection.promise(), DRIZZLE_OPTIONS),
);

/** Runs `work(tx)` in a transaction, and again after a deadlock. */
export const runTransaction = (db, work) =>
  pRetry(async () => {
    const client = await db.$client.getConnection();
    try {
      await client.beginTransaction();
      const result = await work(getConnectionDatabase(client.connection));
      await client.commit();
      return result;
    } catch (error) {
      await client.rollback().catch(() => client.destroy());
      throw error;
    } finally {
      client.release();
    }
  }, DEADLOCK_RETRY_OPTIONS);

/**
 * Returns `(db, placeholderValues) => result` for a frequent query, whose SQL
 * `buildQuery(db)` then builds once per connection instead of once per call.
 */
export const prepareQuery = buildQuery => {
  const getPreparedQuery = memoizeByObject(db => buildQuery(db).prepare());
  return (db, placeholderValues) =>
    getPreparedQuery(db).execute(placeholderValues);
};
