import { drizzle } from 'drizzle-orm/mysql2';
import { createPool } from 'mysql2/promise';
import pRetry from 'p-retry';

const DRIZZLE_OPTIONS = { casing: 'snake_case' };

// The database closes a session that is silent for this long, which frees the
// row locks of a frozen or disconnected instance. Its default is 8 hours.
const SESSION_TIMEOUT_SEC = 20;
const IDLE_CONNECTION_TIMEOUT_MS = 10_000;

const SESSION_STATEMENTS = [
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  `SET SESSION wait_timeout = ${SESSION_TIMEOUT_SEC}`,
];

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
    // mysql2 applies idleTimeout only when maxIdle is below connectionLimit.
    maxIdle: connectionLimit - 1,
    idleTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    gracefulEnd: true,
    charset: 'utf8mb4',
    // Detects a database host that vanished without closing its connections.
    keepAliveInitialDelay: 10_000,
    // Drizzle's own error carries the stack; capturing one per query is costly.
    trace: false,
  });
  pool.on('connection', connection =>
    SESSION_STATEMENTS.forEach(statement =>
      connection.query(statement, error => error && connection.destroy()),
    ),
  );
  return drizzle(pool, DRIZZLE_OPTIONS);
};

export const closeDatabase = db => db.$client.end();

export const isConnectionError = error => Boolean((error.cause ?? error).fatal);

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
