import { and, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { listIds } from '../../lib/rows.js';
import { findLastResult } from '../contacts/contactList.js';
import { queryDeliveryStatuses } from './deliveries.js';

const REDACTED_FIELDS = {
  phoneE164: null,
  text: null,
  contactName: null,
  eventId: null,
  messageId: null,
  isRetryEnabled: false,
};

/** Lists the id of the last result of each contact of `userIds` that has a failed SMS. */
const listLastResultIds = async (tx, userIds) => {
  const failedContacts = await tx
    .selectDistinct({
      userId: deliveries.userId,
      contactId: deliveries.contactId,
    })
    .from(deliveries)
    .where(
      and(
        inArray(deliveries.userId, userIds),
        eq(deliveries.status, 'failed'),
        isNotNull(deliveries.contactId),
      ),
    );
  const lastResults = [];
  for (const { userId, contactId } of failedContacts) {
    const userDeliveries = await queryDeliveryStatuses(tx, { userId });
    lastResults.push(findLastResult(userDeliveries, contactId));
  }
  return listIds(lastResults.filter(Boolean));
};

/**
 * Deletes the finished SMS of `userIds` that meet `ageCondition`. While a contact has
 * a failed SMS, its last result is redacted instead, since that decides `reachable`.
 */
export const purgeDeliveries = async (tx, userIds, ageCondition) => {
  const isDue = and(
    inArray(deliveries.userId, userIds),
    isNull(deliveries.nextAttemptAt),
    ageCondition,
  );
  const lastResultIds = await listLastResultIds(tx, userIds);
  await tx
    .update(deliveries)
    .set(REDACTED_FIELDS)
    .where(and(isDue, inArray(deliveries.id, lastResultIds)));
  await tx
    .delete(deliveries)
    .where(and(isDue, notInArray(deliveries.id, lastResultIds)));
};
