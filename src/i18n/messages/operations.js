import { defineMessages } from '@formatjs/intl';

import { formatError } from './errors/index.js';

const OUTCOME_MESSAGES = defineMessages({
  sending: {
    id: 'operation.outcome.sending',
    defaultMessage: 'Saved. Sending…',
  },
  confirmed: {
    id: 'operation.outcome.confirmed',
    defaultMessage:
      '{kind, select, snooze {Snoozed for 1 hour.} other {Checked in. Thank you.}}',
  },
  superseded: {
    id: 'operation.outcome.superseded',
    defaultMessage: 'You are already checked in.',
  },
  tooOld: {
    id: 'operation.outcome.tooOld',
    defaultMessage:
      "Your earlier check-in is now too old to count. If you are well, tap “I'm OK” again.",
  },
  beforePause: {
    id: 'operation.outcome.beforePause',
    defaultMessage:
      'You checked in before the pause began, so monitoring stays paused.',
  },
  unsent: {
    id: 'operation.outcome.unsent',
    defaultMessage: 'Not sent yet. We will keep trying.',
  },
});

export const UNSENT_MESSAGES = defineMessages({
  label: { id: 'operation.unsentLabel', defaultMessage: 'Not sent yet' },
});

const MESSAGES = defineMessages({
  unsentUntil: {
    id: 'operation.unsentUntil',
    defaultMessage: 'Not sent yet. It must reach us by {time}.',
  },
  unsentTitle: {
    id: 'operation.unsentTitle',
    defaultMessage:
      '{kind, select, snooze {Your snooze has not reached us yet} other {Your check-in has not reached us yet}}',
  },
  unsentBody: {
    id: 'operation.unsentBody',
    defaultMessage:
      '{state, select, Paused {Until it arrives, monitoring stays paused.} Alerted {Your contacts were due to be texted at {time}, and may not know that you are OK.} stopped {Until it arrives, monitoring stays off.} unknown {We will keep trying to send it.} other {Unless it arrives first, we will text your contacts at {time}.}}',
    description:
      'Follows "Your check-in has not reached us yet", or the same for a snooze.',
  },
  openAppTitle: {
    id: 'operation.openAppTitle',
    defaultMessage: 'Please open Stillwell',
  },
});

export const formatOpenAppTitle = ({ formatMessage }) =>
  formatMessage(MESSAGES.openAppTitle);

/** Returns the {title, body} that say what holds until a pending operation arrives. */
export const formatUnsentStatus = (
  { kind, state, alertAt },
  formatter,
  now,
) => ({
  title: formatter.formatMessage(MESSAGES.unsentTitle, { kind }),
  body: formatter.formatMessage(MESSAGES.unsentBody, {
    state,
    time: alertAt && formatter.formatClockTime(alertAt, now),
  }),
});

/** `dueAt` is the time by which an unsent operation must arrive, and needs `now`. */
export const formatOperationResult = (
  { kind, outcome, error, dueAt },
  formatter,
  now,
) => {
  if (outcome === 'rejected') {
    return formatError(error, formatter);
  }
  return dueAt
    ? formatter.formatMessage(MESSAGES.unsentUntil, {
        time: formatter.formatClockTime(dueAt, now),
      })
    : formatter.formatMessage(OUTCOME_MESSAGES[outcome], { kind });
};
