import { getCycleState } from '@stillwell/domain';

import { formatTime } from './times.js';

const OPERATION_NAMES = { checkIn: 'check-in', snooze: 'snooze' };

/** Says what the server does for as long as an operation has not reached it. */
export const describeUnsentConsequence = (confirmedCycle, now) => {
  const state = getCycleState(confirmedCycle, now);
  if (state === null || state === 'Paused') {
    return `Until it does, monitoring stays ${state ? 'paused' : 'off'}.`;
  }
  const alertTime = formatTime(confirmedCycle.graceEndsAt, now);
  return state === 'Alerted'
    ? `Your contacts were due to be texted at ${alertTime}, and may not know that you are OK.`
    : `Until it does, your contacts would still be texted at ${alertTime}.`;
};

export const describeUnsentOperation = ({ kind }) =>
  `Your ${OPERATION_NAMES[kind]} has not reached us yet`;

export const describeUnsentStatus = (
  { pendingOperation, confirmedCycle },
  now,
) =>
  `${describeUnsentOperation(pendingOperation)}. ${describeUnsentConsequence(confirmedCycle, now)}`;

/** The short form for a toast, since Home has the full one. */
export const summarizeUnsentStatus = (confirmedCycle, now) =>
  ['Active', 'Due', 'InGrace'].includes(getCycleState(confirmedCycle, now))
    ? `Not sent yet. It must reach us by ${formatTime(confirmedCycle.graceEndsAt, now)}.`
    : 'Not sent yet. We will keep trying.';
