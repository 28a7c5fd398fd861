// All server instances write one shared heartbeat. A gap in it is an outage or a
// step of the server's clock; docs/outages.md has the rules.
import { RETENTION_DAYS } from './retention.js';
import { DAY_MS, MINUTE_MS } from './time.js';

const MAX_HEARTBEAT_GAP_MS = 5 * MINUTE_MS;
const CLOCK_STEP_RETENTION_MS = 7 * DAY_MS;
const LONG_GAP_MS = DAY_MS;
// After this time, no retention period reaches back to the gap.
const LONG_GAP_RETENTION_MS =
  Math.max(...Object.values(RETENTION_DAYS)) * DAY_MS;

const NO_CLOCK_STEP = {
  // Negative after a step back, and positive after the step that reverses it.
  clockStepMs: 0,
  // The range of clock values between those two steps.
  slowClockFromAt: null,
  slowClockUntilAt: null,
};

export const INITIAL_HEARTBEAT = {
  ...NO_CLOCK_STEP,
  lastBeatAt: null,
  lastGapEndedAt: null,
  // A grace end between these two times moves to the second.
  outageStartedAt: null,
  holdEndsAt: null,
  // The signed sum of the recent gaps, and when it starts to count as elapsed
  // time. A sum of LONG_GAP_MS or more never does.
  unconfirmedGapMs: 0,
  gapConfirmedAt: null,
};

export const hasHeartbeatGap = ({ lastBeatAt }, now) =>
  lastBeatAt !== null && Math.abs(now - lastBeatAt) > MAX_HEARTBEAT_GAP_MS;

/**
 * Returns true if another instance has recorded a step back since this one wrote
 * `ownHeartbeat`, and still beats on that slower clock. The slower clock takes
 * precedence, because a step back keeps the remaining time of every cycle.
 */
export const hasClockConflict = (heartbeat, ownHeartbeat, now) => {
  const excessGapMs = now - heartbeat.lastBeatAt - MAX_HEARTBEAT_GAP_MS;
  return (
    ownHeartbeat.slowClockFromAt !== heartbeat.slowClockFromAt &&
    excessGapMs > 0 &&
    excessGapMs <= -heartbeat.clockStepMs
  );
};

const buildOutageFields = (heartbeat, maxHoldMs, now) => {
  const { lastBeatAt, outageStartedAt, holdEndsAt } = heartbeat;
  const holdMs = Math.min(maxHoldMs, now - lastBeatAt);
  if (holdMs === 0) {
    return {};
  }
  return {
    // The cycles of an unfinished hold may not have been stored as held yet.
    outageStartedAt: holdEndsAt > lastBeatAt ? outageStartedAt : lastBeatAt,
    holdEndsAt: Math.max(holdEndsAt, now + holdMs),
  };
};

const buildStepBackFields = (
  { lastBeatAt, outageStartedAt, holdEndsAt },
  now,
) => {
  const clockStepMs = now - lastBeatAt;
  const correctTime = time => (time > now ? time + clockStepMs : time);
  return {
    ...NO_CLOCK_STEP,
    clockStepMs,
    slowClockFromAt: now,
    outageStartedAt: correctTime(outageStartedAt),
    holdEndsAt: correctTime(holdEndsAt),
  };
};

const buildStepReversalFields = ({ lastBeatAt, clockStepMs }, now) => {
  const gapMs = now - lastBeatAt;
  const stepBackMs = -clockStepMs;
  // The upper bound allows for downtime during the repair of the clock.
  const isReversal =
    gapMs >= stepBackMs - MAX_HEARTBEAT_GAP_MS && gapMs <= 2 * stepBackMs;
  return isReversal
    ? {
        clockStepMs: Math.min(gapMs, stepBackMs),
        slowClockUntilAt: lastBeatAt + MAX_HEARTBEAT_GAP_MS,
      }
    : {};
};

const getUnconfirmedGapEndTime = ({ gapConfirmedAt }) =>
  gapConfirmedAt - CLOCK_STEP_RETENTION_MS;

const getUnconfirmedGap = heartbeat => {
  const { lastBeatAt, unconfirmedGapMs } = heartbeat;
  const retentionMs =
    unconfirmedGapMs >= LONG_GAP_MS
      ? LONG_GAP_RETENTION_MS
      : CLOCK_STEP_RETENTION_MS;
  return lastBeatAt < getUnconfirmedGapEndTime(heartbeat) + retentionMs
    ? unconfirmedGapMs
    : 0;
};

const buildUnconfirmedGapFields = (heartbeat, maxHoldMs, now) => {
  const gapMs = now - heartbeat.lastBeatAt;
  const previousGapMs = getUnconfirmedGap(heartbeat);
  const totalGapMs = previousGapMs + gapMs;
  // Otherwise frequent short outages would postpone the confirmation forever.
  const isPeriodRestarted =
    previousGapMs === 0 || Math.abs(gapMs) >= LONG_GAP_MS;
  return {
    unconfirmedGapMs: maxHoldMs === 0 ? Math.min(totalGapMs, 0) : totalGapMs,
    ...(isPeriodRestarted && { gapConfirmedAt: now + CLOCK_STEP_RETENTION_MS }),
  };
};

/**
 * Returns `heartbeat` after a beat at `now`. With a `maxHoldMs` of 0, a gap
 * forward is ordinary elapsed time.
 */
export const advanceHeartbeat = (heartbeat, maxHoldMs, now) => {
  if (!hasHeartbeatGap(heartbeat, now)) {
    const isStepExpired =
      now - heartbeat.lastGapEndedAt > CLOCK_STEP_RETENTION_MS;
    return {
      ...heartbeat,
      ...(isStepExpired && NO_CLOCK_STEP),
      // The clocks of two instances differ slightly.
      lastBeatAt: Math.max(heartbeat.lastBeatAt, now),
    };
  }
  const gapFields =
    now < heartbeat.lastBeatAt
      ? buildStepBackFields(heartbeat, now)
      : {
          ...buildOutageFields(heartbeat, maxHoldMs, now),
          ...buildStepReversalFields(heartbeat, now),
        };
  return {
    ...heartbeat,
    ...gapFields,
    ...buildUnconfirmedGapFields(heartbeat, maxHoldMs, now),
    lastBeatAt: now,
    lastGapEndedAt: now,
  };
};

/**
 * Returns the latest stored time that is at least `ageMs` old at the last beat,
 * even if the unconfirmed gap is a clock error.
 */
export const getAgeCutoff = (heartbeat, ageMs) => {
  const { lastBeatAt, clockStepMs } = heartbeat;
  const cutoffAt = lastBeatAt - ageMs;
  const includesGap = cutoffAt < getUnconfirmedGapEndTime(heartbeat);
  const gapMs = includesGap ? getUnconfirmedGap(heartbeat) : 0;
  // Rows written under a slow clock look older by the step that corrects it.
  return cutoffAt - Math.max(0, gapMs, clockStepMs);
};

/**
 * Returns the upper bound of the true time at the last beat, which exceeds
 * `lastBeatAt` while a step back is unconfirmed.
 */
export const getMaxTrueTime = heartbeat =>
  heartbeat.lastBeatAt - Math.min(0, getUnconfirmedGap(heartbeat));
