// Mirrors CheckInSender.swift and ReminderSchedule.swift, which run no app code.
import { formatIsoTime } from '@stillwell/domain';

import { OVERDUE_STATES } from './content.js';

const OUTCOMES_BY_STATUS = {
  400: 'rejected',
  401: 'unauthorized',
  409: 'rejected',
};

/** Returns a function that sends the queue, and rejects at the first operation to retry. */
export const createCheckInSender = (
  device,
  store,
  { apiClient, clock, locale },
) => {
  const replaceReminders = ({ cycle, clockOffsetMs }, isOverdue) =>
    device.setState({
      scheduledReminders: (cycle?.reminders ?? [])
        .map(reminder => ({
          ...reminder,
          at: Date.parse(reminder.at) - clockOffsetMs,
        }))
        .filter(({ at }) => at > clock.now()),
      ...(!isOverdue && { displayedNotifications: [] }),
    });

  const requestCycle = async (accountId, request) => {
    const cycle = await apiClient.sendRequest(request);
    if (!cycle.stateTransitions) {
      throw new Error(`The response to ${request.path} is not a cycle`);
    }
    store.saveCycle(accountId, cycle);
    if (store.readSnapshot()) {
      replaceReminders(
        store.readSnapshot(),
        OVERDUE_STATES.includes(cycle.state),
      );
    }
  };

  const requestOutcome = (accountId, request) =>
    requestCycle(accountId, request).then(
      () => 'confirmed',
      error =>
        (error.code !== 'unreachable' && OUTCOMES_BY_STATUS[error.status]) ||
        Promise.reject(error),
    );

  const buildBody = ({ id, at }) => ({
    id,
    at: formatIsoTime(at),
    deviceTime: formatIsoTime(clock.now()),
    source: 'widget',
    timezone: locale.getTimeZone(),
    utcOffsetMin: locale.getUtcOffsetMin(clock.now()),
  });

  return async () => {
    const widgetToken = store.readToken();
    if (!widgetToken) {
      return;
    }
    for (const operation of store.listAccountOperations()) {
      const outcome = await requestOutcome(operation.accountId, {
        method: 'POST',
        path: '/checkins',
        token: widgetToken,
        body: buildBody(operation),
      });
      if (outcome === 'unauthorized') {
        store.removeToken(widgetToken);
        return;
      }
      if (outcome === 'rejected') {
        await requestOutcome(operation.accountId, {
          path: '/cycle',
          token: widgetToken,
        });
      }
      store.removeOperation(operation.id);
    }
  };
};
