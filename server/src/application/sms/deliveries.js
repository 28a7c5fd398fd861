import { createDelivery } from '@stillwell/domain';
import { eq, sql } from 'drizzle-orm';
import { v7 as createId } from 'uuid';

import { prepareQuery } from '../../db/client.js';
import { deliveries } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';

export const saveDeliveries = prepareUpsert(deliveries);

/** Returns an outbox row that is due now; `fields` has kind, phoneE164 and text. */
export const buildDelivery = ({ user, now }, fields) => ({
  id: createId(),
  userId: user.id,
  createdAt: now,
  ...createDelivery(now),
  ...fields,
});

/** Returns the outbox row that tells the user why monitoring has stopped. */
export const buildStoppedDelivery = (account, text) =>
  buildDelivery(account, {
    kind: 'stopped',
    phoneE164: account.user.phoneE164,
    text,
  });

/** Lists the deliveries of {userId}, oldest first, without number and text. */
export const queryDeliveryStatuses = prepareQuery(db =>
  db
    .select({
      id: deliveries.id,
      kind: deliveries.kind,
      contactId: deliveries.contactId,
      contactName: deliveries.contactName,
      eventId: deliveries.eventId,
      recoveryId: deliveries.recoveryId,
      status: deliveries.status,
      attempts: deliveries.attempts,
      nextAttemptAt: deliveries.nextAttemptAt,
    })
    .from(deliveries)
    .where(eq(deliveries.userId, sql.placeholder('userId')))
    .orderBy(deliveries.createdAt, deliveries.id),
);
