// Copies the confirmed state to the parts that work with the app closed.
import { formatNotificationLabels } from '../../i18n/messages/native.js';
import { formatWidgetTexts } from '../../i18n/messages/widget.js';
import { runOptionalStep } from '../store/errors.js';
import { saveState } from '../store/persistence.js';
import { selectPhase, selectUser } from '../store/selectors/account.js';
import { selectHasUnconfirmedChange } from '../store/selectors/cycle.js';
import {
  selectClockOffset,
  selectIsAppActive,
  selectServerTime,
  selectWidgetTheme,
} from '../store/selectors/device.js';
import { selectFormatter } from '../store/selectors/locale.js';
import { selectPendingOperations } from '../store/selectors/operations.js';
import {
  selectObsoleteReminderIds,
  selectReminders,
} from '../store/selectors/reminders.js';
import { updateRuntime } from '../store/slices/runtime.js';
import { updateErrorNotification } from './errorReporting.js';

// Until the account is known, the reminders and the snapshot of an earlier run are kept.
const UNPUBLISHED_PHASES = ['loading', 'unavailable'];

const publishWidget = (dispatch, getState, { widget }) => {
  const state = getState();
  const pendingKinds = selectPendingOperations(state).map(({ kind }) => kind);
  return widget.writeSnapshot({
    formatVersion: 1,
    accountId: selectUser(state).id,
    theme: selectWidgetTheme(state),
    clockOffsetMs: selectClockOffset(state),
    hasUnsentCheckIn: pendingKinds.includes('checkIn'),
    hasUnconfirmedChange:
      pendingKinds.includes('snooze') || selectHasUnconfirmedChange(state),
    cycle: state.account.cycle,
    texts: formatWidgetTexts(selectFormatter(state)),
  });
};

/** Resolves to the gateway's status, with `isScheduled` added. */
const scheduleReminders = async (
  dispatch,
  getState,
  { clock, pushGateway },
) => {
  const state = getState();
  const reminders = selectReminders(state)
    .map(reminder => ({
      ...reminder,
      at: reminder.at - selectClockOffset(state),
    }))
    .filter(({ at }) => at > clock.now());
  await pushGateway.scheduleReminders(
    reminders,
    formatNotificationLabels(selectFormatter(state)),
  );
  const { scheduledIds, ...status } = await pushGateway.getStatus();
  return {
    ...status,
    isScheduled: reminders.every(
      ({ id, at }) => scheduledIds.includes(id) || at <= clock.now(),
    ),
  };
};

const dismissObsoleteReminders = async (
  dispatch,
  getState,
  { clock, pushGateway },
) => {
  const notifications = await pushGateway.listDisplayedNotifications();
  const state = getState();
  const now = selectServerTime(state, clock.now());
  const obsoleteIds = selectObsoleteReminderIds(state, notifications, now);
  if (obsoleteIds.length > 0) {
    await pushGateway.dismissNotifications(obsoleteIds);
  }
};

const publishNotifications = async (dispatch, getState) => {
  const status = await dispatch(
    runOptionalStep('scheduleReminders', scheduleReminders),
  );
  dispatch(updateRuntime({ reminderStatus: status ?? { isScheduled: false } }));
  await dispatch(runOptionalStep('dismissReminders', dismissObsoleteReminders));
  await dispatch(updateErrorNotification(selectIsAppActive(getState())));
};

/** Removes the reminders, and the widget's token, snapshot and queue. */
export const clearPublishedState =
  () =>
  (dispatch, getState, { pushGateway, widget }) =>
    Promise.all([
      dispatch(runOptionalStep('unregister', () => pushGateway.unregister())),
      dispatch(runOptionalStep('clearWidget', () => widget.clear())),
    ]);

const publishCurrentState = async (dispatch, getState) => {
  const phase = selectPhase(getState());
  if (phase === 'signIn') {
    await dispatch(clearPublishedState());
  } else if (!UNPUBLISHED_PHASES.includes(phase)) {
    await Promise.all([
      dispatch(publishNotifications),
      dispatch(runOptionalStep('publishWidget', publishWidget)),
    ]);
  }
};

/**
 * Resolves once storage, the reminders and the widget hold the current state.
 * Never rejects; a failure to schedule shows as a protection check.
 */
export const publishState =
  () =>
  (dispatch, getState, { enqueuePublish }) =>
    Promise.all([
      dispatch(saveState()),
      enqueuePublish(() => dispatch(publishCurrentState)),
    ]);
