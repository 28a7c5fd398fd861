import {
  advanceHeartbeat,
  DomainError,
  hasClockConflict,
  hasHeartbeatGap,
  INITIAL_HEARTBEAT,
} from '@stillwell/domain';
import { eq, sql } from 'drizzle-orm';

import { heartbeats } from '../../db/schema.js';

const HEARTBEAT_ID = 1;
// Sorts before every user id.
export const INITIAL_RECONCILIATION_CURSOR = '';

export const IS_HEARTBEAT_ROW = eq(heartbeats.id, HEARTBEAT_ID);

const JSON_ARGUMENTS = sql.join(
  Object.keys(INITIAL_HEARTBEAT).map(key => sql`${key}, ${heartbeats[key]}`),
  sql`, `,
);

/**
 * Selects the heartbeat within another query, which saves a round trip. Unlike
 * a join, a subquery is not locked by the outer FOR UPDATE.
 */
export const HEARTBEAT_FIELD =
  sql`coalesce((select cast(json_object(${JSON_ARGUMENTS}) as char) from ${heartbeats} where ${IS_HEARTBEAT_ROW}), 'null')`
    .inlineParams()
    .mapWith(json => JSON.parse(json) ?? INITIAL_HEARTBEAT);

export const findHeartbeat = async db =>
  (await db.select().from(heartbeats).where(IS_HEARTBEAT_ROW))[0];

/** Returns the heartbeat at the current time, including a gap that is not recorded yet. */
export const readCurrentHeartbeat = async ({ clock, config }, db) => {
  const heartbeat = (await findHeartbeat(db)) ?? INITIAL_HEARTBEAT;
  return advanceHeartbeat(heartbeat, config.outageHoldMs, clock.now());
};

// The state of this instance, keyed by its injected clock.
const ownHeartbeats = new WeakMap();
const fencedClocks = new WeakSet();

/** Returns true from a clock conflict until this instance next records a beat. */
export const isInstanceFenced = ({ clock }) => fencedClocks.has(clock);

// Otherwise two instances would each record the other's beats as clock steps.
const assertNoClockConflict = (heartbeat, clock, now) => {
  if (hasClockConflict(heartbeat, ownHeartbeats.get(clock) ?? heartbeat, now)) {
    fencedClocks.add(clock);
    throw new DomainError(
      'unhealthy',
      `The clock is ${now - heartbeat.lastBeatAt} ms ahead of another instance's`,
    );
  }
};

/** Records a beat, with the outage or clock step that it ends, and returns {heartbeat, now}. */
export const recordHeartbeat = async ({ clock, config }, tx) => {
  // Also locks an existing row, so each gap is recorded by one instance.
  await tx
    .insert(heartbeats)
    .values({ id: HEARTBEAT_ID })
    .onDuplicateKeyUpdate({ set: { id: HEARTBEAT_ID } });
  const previous = await findHeartbeat(tx);
  const now = clock.now();
  assertNoClockConflict(previous, clock, now);
  const heartbeat = {
    ...advanceHeartbeat(previous, config.outageHoldMs, now),
    ...(hasHeartbeatGap(previous, now) && {
      reconciliationCursor: INITIAL_RECONCILIATION_CURSOR,
    }),
  };
  await tx.update(heartbeats).set(heartbeat).where(IS_HEARTBEAT_ROW);
  ownHeartbeats.set(clock, heartbeat);
  fencedClocks.delete(clock);
  return { heartbeat, now };
};

/**
 * Reads the clock and returns {heartbeat, now}, after recording any gap since
 * `storedHeartbeat`. So no transaction acts on a time past an undetected outage.
 */
export const resolveHeartbeat = async (context, tx, storedHeartbeat) => {
  const now = context.clock.now();
  return hasHeartbeatGap(storedHeartbeat, now)
    ? recordHeartbeat(context, tx)
    : { heartbeat: storedHeartbeat, now };
};
