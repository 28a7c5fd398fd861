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

const getRecoveryStatus = (alert, deliveries) => {
  const recovery = deliveries.find(({ id }) => id === alert.recoveryId);
  const isAlertLost = alert.status === 'failed' && !isRecoveryDue(alert);
  return !recovery || (isAlertLost && recovery.leaseCount === 0)
    ? null
    : recovery.status;
};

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
      .map(alert => ({
        ...alert,
        retryPending: hasExtendedRetry(alert),
        recoveryStatus: getRecoveryStatus(alert, deliveries),
      })),
  }));
};
