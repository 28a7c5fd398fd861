// Mirrors WidgetContent.kt and WidgetContent.swift.
import { CYCLE_STATES, MINUTE_MS } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import { formatWidgetTexts } from '../../../src/i18n/messages/widget.js';

const CONFIRMATION_DURATION_MS = MINUTE_MS;
export const OVERDUE_STATES = ['Due', 'InGrace', 'Alerted'];
const COUNTDOWN_KEYS = {
  Active: 'deadlineAt',
  Due: 'graceEndsAt',
  InGrace: 'graceEndsAt',
};

const getPendingStatus = (store, snapshot) => {
  if (snapshot.hasUnsentCheckIn || store.listAccountOperations().length > 0) {
    return 'Unsent';
  }
  return snapshot.hasUnconfirmedChange ? 'Unconfirmed' : null;
};

const formatCaption = (status, cycle, texts, { getUtcOffsetMin }) => {
  const formatter = createFormatter({
    locale: texts.language,
    hourCycle: texts.timePattern.includes('H') ? 'h23' : 'h12',
    getUtcOffsetMin,
    isNonBreaking: true,
  });
  // With `now` at the epoch, formatDay gives the date and never "Today".
  const formatDay = time => formatter.formatDay(time, 0);
  return texts[`caption${status}`]
    .replace('{time}', () =>
      formatter.formatTimeOfDay(Date.parse(cycle.graceEndsAt)),
    )
    .replace('{day}', () => formatDay(Date.parse(cycle.pausedUntil)));
};

/** Returns what the widget shows at `now`. Times are on the device clock. */
export const readContent = (store, locale, now) => {
  const snapshot = store.readSnapshot();
  const texts =
    snapshot?.texts ??
    formatWidgetTexts(createFormatter({ locale: locale.getLocales()[0] }));
  const buildContent = status => ({
    status,
    theme: snapshot?.theme ?? 'system',
    label: texts[`label${status}`],
    caption: texts[`caption${status}`],
    buttonLabel: texts.openApp,
    canCheckIn: false,
    countdownEndsAt: null,
  });
  if (snapshot && !snapshot.cycle?.state) {
    return buildContent('NotMonitoring');
  }
  if (!snapshot || !store.readToken()) {
    return buildContent('SignedOut');
  }

  const { cycle, clockOffsetMs } = snapshot;
  const getDeviceTime = isoTime => Date.parse(isoTime) - clockOffsetMs;
  const { state } =
    cycle.stateTransitions.findLast(({ at }) => getDeviceTime(at) <= now) ??
    cycle;
  const status =
    getPendingStatus(store, snapshot) ??
    (CYCLE_STATES.includes(state) ? state : 'Unconfirmed');
  const captionStatus = OVERDUE_STATES.includes(state) ? state : status;
  const countdownKey = COUNTDOWN_KEYS[captionStatus];
  const isRecentlyConfirmed =
    status === 'Active' &&
    getDeviceTime(cycle.lastCheckInAt) + CONFIRMATION_DURATION_MS > now;
  const checkInLabel =
    state === 'Paused' ? texts.endPauseAndCheckIn : texts.checkIn;
  return {
    ...buildContent(status),
    caption: formatCaption(captionStatus, cycle, texts, locale),
    buttonLabel: isRecentlyConfirmed ? texts.checkedIn : checkInLabel,
    canCheckIn: true,
    countdownEndsAt: countdownKey ? getDeviceTime(cycle[countdownKey]) : null,
  };
};
