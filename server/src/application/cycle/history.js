import {
  formatIsoTime,
  hasExtendedRetry,
  isRecoveryDue,
} from '@stillwell/domain';
import { and, desc, eq, ne, sql } from 'drizzle-orm';

import { prepareQuery } from '../../db/client.js';
import { events } from '../../db/schema.js';
import { queryDeliveryStatuses } from '../sms/deliveries.js';

const HISTORY_EVENT_COUNT = 60;

export const queryHistoryEvents = prepareQuery(db =>
  db
    .select({
      id: events.id,
      type: events.type,
      source: events.source,
      at: events.at,
    })
    .from(events)
    .where(
      and(
        eq(events.userId, sql.placeholder('userId')),
        ne(events.type, 'reminder'),
      ),
    )
    .orderBy(desc(events.at), desc(events.cycleRevision), events.type)
    .limit(HISTORY_EVENT_COUNT),
);

/** Omits an unsent "all is well" whose alert has not reached the contact. */
const findRecovery = (alert, deliveries) => {
  const isAlertUndelivered = alert.status === 'failed' && !isRecoveryDue(alert);
  return deliveries.find(
    ({ id, leaseCount }) =>
      id === alert.recoveryId && (!isAlertUndelivered || leaseCount > 0),
  );
};

const serializeAlertDelivery = (alert, recovery) => ({
  ...alert,
  retryPending: hasExtendedRetry(alert),
  recoveryStatus: recovery?.status ?? null,
  recoveryRetryPending: recovery !== undefined && hasExtendedRetry(recovery),
});

export const listHistory = async ({ db }, userId) => {
  const history = await queryHistoryEvents(db, { userId });
  const deliveries = history.some(({ type }) => type === 'alert')
    ? await queryDeliveryStatuses(db, { userId })
    : [];
  return history.map(event => ({
    ...event,
    at: formatIsoTime(event.at),
    deliveries: deliveries
      .filter(({ eventId }) => eventId === event.id)
      .map(alert =>
        serializeAlertDelivery(alert, findRecovery(alert, deliveries)),
      ),
  }));
};
