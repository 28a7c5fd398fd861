import { and, eq, inArray, isNotNull, isNull, notInArray } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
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

/** Lists the ids of the failed rows that meet `condition` and are a contact's last result. */
const listLastFailureIds = async (tx, condition) => {
  const failures = await tx
    .select()
    .from(deliveries)
    .where(
      and(
        condition,
        eq(deliveries.status, 'failed'),
        isNotNull(deliveries.contactId),
      ),
    );
  const ids = [];
  for (const { id, userId, contactId } of failures) {
    const userDeliveries = await queryDeliveryStatuses(tx, { userId });
    if (findLastResult(userDeliveries, contactId)?.id === id) {
      ids.push(id);
    }
  }
  return ids;
};

/**
 * Deletes the finished SMS of `userIds` that meet `ageCondition`. A contact's last
 * failure is redacted instead, since the contact counts as reachable without it.
 */
export const purgeDeliveries = async (tx, userIds, ageCondition) => {
  const isDue = and(
    inArray(deliveries.userId, userIds),
    isNull(deliveries.nextAttemptAt),
    ageCondition,
  );
  const lastFailureIds = await listLastFailureIds(tx, isDue);
  await tx
    .update(deliveries)
    .set(REDACTED_FIELDS)
    .where(and(isDue, inArray(deliveries.id, lastFailureIds)));
  await tx
    .delete(deliveries)
    .where(and(isDue, notInArray(deliveries.id, lastFailureIds)));
};
