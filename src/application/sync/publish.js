// Copies the server-confirmed cycle to the parts that work with the app closed.
import { updateRuntime } from '../store/slices/runtime.js';
import { selectPendingOperations } from '../store/selectors/cycle.js';

const publishWidget = async (state, { widget }) => {
  const { user, cycle, widgetTheme, clockOffsetMs } = state.stored;
  if (!user) {
    return widget.clear();
  }
  return widget.writeSnapshot({
    formatVersion: 1,
    accountId: user.id,
    theme: widgetTheme,
    clockOffsetMs,
    hasUnsentCheckIn: selectPendingOperations(state).some(
      ({ kind }) => kind === 'checkIn',
    ),
    cycle,
  });
};

/** Resolves to the gateway's status, with `isScheduled` added. */
const publishReminders = async (state, { pushGateway, clock }) => {
  const { user, cycle, clockOffsetMs } = state.stored;
  const reminders = (cycle?.reminders ?? [])
    .map(reminder => ({
      ...reminder,
      at: Date.parse(reminder.at) - clockOffsetMs,
    }))
    .filter(({ at }) => at > clock.now());
  await (user
    ? pushGateway.scheduleReminders(reminders)
    : pushGateway.unregister());
  const { scheduledIds, ...permissions } = await pushGateway.getStatus();
  return {
    ...permissions,
    isScheduled: reminders.every(
      ({ id, at }) => scheduledIds.includes(id) || at <= clock.now(),
    ),
  };
};

/** Never rejects; a failure to schedule shows in the protection status. */
export const publishState = () => (dispatch, getState, services) =>
  services.enqueuePublish(async () => {
    const [reminders] = await Promise.allSettled([
      publishReminders(getState(), services),
      publishWidget(getState(), services),
    ]);
    dispatch(
      updateRuntime({
        reminderStatus: reminders.value ?? { isScheduled: false },
      }),
    );
  });
