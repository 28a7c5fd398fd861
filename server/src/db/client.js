import { connect } from 'node:net';

import { SECOND_MS } from '@stillwell/domain';
import { sql } from 'drizzle-orm';
import { drizzle as drizzleProxy } from 'drizzle-orm/mysql-proxy';
import { drizzle } from 'drizzle-orm/mysql2';
import { createPool } from 'mysql2/promise';
import pRetry from 'p-retry';

import { hasErrorCode, isReadOnlyError } from './errors.js';
import { memoizeByObject } from './memoize.js';

const DRIZZLE_OPTIONS = { casing: 'snake_case' };

// In ascending order, so that the socket timeout means a stalled connection.
const IDLE_CONNECTION_TIMEOUT_MS = 6 * SECOND_MS;
const LOCK_WAIT_TIMEOUT_SEC = 8;
const SOCKET_TIMEOUT_MS = 10 * SECOND_MS;
// The database closes a session that is idle for this long, which releases the
// row locks of a suspended or disconnected instance. Its default is 8 hours.
const SESSION_TIMEOUT_SEC = 20;

// Bounds the memory of waiting requests, at a few seconds of throughput. One
// query can serve a batch of them.
export const MAX_QUEUED_QUERIES = 2500;

const SESSION_STATEMENTS = [
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  `SET SESSION wait_timeout = ${SESSION_TIMEOUT_SEC}, innodb_lock_wait_timeout = ${LOCK_WAIT_TIMEOUT_SEC}`,
];

const TRANSACTION_RETRY_OPTIONS = {
  retries: 8,
  minTimeout: 5,
  randomize: true,
  shouldRetry: ({ error }) =>
    hasErrorCode(error, 'ER_LOCK_DEADLOCK') || isReadOnlyError(error),
};

export const openDatabase = (databaseUrl, connectionLimit = 1, poolOptions) => {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit,
    // mysql2 applies idleTimeout only when maxIdle is below connectionLimit.
    maxIdle: connectionLimit - 1,
    idleTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    gracefulEnd: true,
    charset: 'utf8mb4',
    // Without TLS, MySQL 8 needs this for the first login after each restart.
    allowPublicKeyRetrieval: true,
    // Drizzle's own error carries the stack; capturing one per query is costly.
    trace: false,
    ...poolOptions,
  });
  pool.on('connection', connection => {
    // mysql2 handles only a connection's first error event, by discarding it.
    connection.on('error', () => {});
    SESSION_STATEMENTS.forEach(statement =>
      connection.query(statement, error => error && connection.destroy()),
    );
  });
  return drizzle(pool, DRIZZLE_OPTIONS);
};

// TCP retransmits an unacknowledged query for about 15 minutes before it fails.
const connectWithTimeout = ({ config: { host, port, socketPath } }) => {
  const socket = connect({ host, port, path: socketPath, noDelay: true });
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () => {
    const message = `No response from the database in ${SOCKET_TIMEOUT_MS} ms`;
    socket.destroy(Object.assign(new Error(message), { code: 'ETIMEDOUT' }));
  });
};

/**
 * Like openDatabase, with a timeout per statement and a bounded queue. It does
 * not suit migrations or operator commands, whose statements can take minutes.
 */
export const openBoundedDatabase = (databaseUrl, connectionLimit) =>
  openDatabase(databaseUrl, connectionLimit, {
    stream: connectWithTimeout,
    queueLimit: MAX_QUEUED_QUERIES,
  });

export const closeDatabase = db => db.$client.end();

// db.transaction() creates a Drizzle instance per call, which no prepared query
// could outlive. One instance per pooled connection keeps them valid.
const getConnectionDatabase = memoizeByObject(connection =>
  drizzle(connection.promise(), DRIZZLE_OPTIONS),
);

/** Runs `callback(tx)` in a transaction, and again after a deadlock or a failover. */
export const runTransaction = (db, callback) =>
  pRetry(async () => {
    const client = await db.$client.getConnection();
    try {
      await client.beginTransaction();
      const result = await callback(getConnectionDatabase(client.connection));
      await client.commit();
      return result;
    } catch (error) {
      if (isReadOnlyError(error)) {
        // After a failover, only a new connection reaches the new primary.
        client.destroy();
      } else {
        await client.rollback().catch(() => client.destroy());
      }
      throw error;
    } finally {
      client.release();
    }
  }, TRANSACTION_RETRY_OPTIONS);

// Drizzle's mysql2 driver prepares nothing on the database, and passes every
// value through a typeCast function. Its proxy driver leaves both to the caller.
const createProxyDatabase = (client, driverMethod) =>
  drizzleProxy(
    async (statement, values, resultType) => ({
      rows:
        resultType === 'all'
          ? (
              await client[driverMethod](
                { sql: statement, rowsAsArray: true },
                values,
              )
            )[0]
          : await client[driverMethod](statement, values),
    }),
    DRIZZLE_OPTIONS,
  );

const createPreparer = driverMethod => buildQuery => {
  const getPreparedQuery = memoizeByObject(db =>
    buildQuery(createProxyDatabase(db.$client, driverMethod)).prepare(),
  );
  return (db, placeholderValues) =>
    getPreparedQuery(db).execute(placeholderValues);
};

/**
 * Returns `(db, placeholderValues) => result` for a frequent query, whose SQL
 * `buildQuery(db)` then builds once per connection instead of once per call.
 */
export const prepareQuery = createPreparer('query');

/**
 * Like prepareQuery, and the database too parses the SQL once per connection.
 * No placeholder value may be an array or undefined.
 */
export const prepareStatement = createPreparer('execute');

// `in ()` is a syntax error, and `in (null)` matches no row.
const LIST_ENCODER = {
  mapToDriverValue: values => (values.length > 0 ? values : [null]),
};

/** Like sql.placeholder, for the array of an inArray() within prepareQuery. */
export const createListPlaceholder = name =>
  sql`(${sql.param(sql.placeholder(name), LIST_ENCODER)})`;
