import { cancelDelivery } from '@stillwell/domain';
import { and, eq } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { consumeRateLimits, createDailyLimit } from '../auth/rateLimits.js';
import { buildAlerts } from './alerts.js';
import { lockUserDeliveries, saveDeliveries } from './deliveries.js';

// Bounds the recipients to which one alert event can send the user's text.
const MAX_ALERT_REDIRECTS_PER_DAY = 10;

/**
 * Cancels the unsent SMS to `contact` and erases its number from all of them.
 * History keeps the rows, marked with `contactChange`. Returns them as they were.
 */
export const detachDeliveries = async (
  tx,
  { user, now },
  contact,
  contactChange,
) => {
  const isAddressedToContact = eq(deliveries.contactId, contact.id);
  await tx
    .delete(deliveries)
    .where(
      and(
        eq(deliveries.userId, user.id),
        isAddressedToContact,
        eq(deliveries.kind, 'notice'),
      ),
    );
  const rows = await lockUserDeliveries(tx, [user.id], isAddressedToContact);
  await saveDeliveries(
    tx,
    rows.map(row => ({
      ...cancelDelivery(row, now),
      contactChange,
      contactId: null,
      phoneE164: null,
      text: null,
    })),
  );
  return rows;
};

/** Detaches the SMS to the old number of `contact`, and sends an open alert to the new one. */
export const redirectDeliveries = async (
  { config, logger },
  tx,
  account,
  contact,
) => {
  const { user, cycle, now } = account;
  const rows = await detachDeliveries(tx, account, contact, 'numberChanged');
  const openAlert = rows.findLast(
    row => row.kind === 'alert' && row.isRetryEnabled,
  );
  if (!openAlert || cycle.state !== 'Alerted') {
    return;
  }
  const limit = createDailyLimit(
    MAX_ALERT_REDIRECTS_PER_DAY,
    'alertRedirect',
    user.id,
  );
  await consumeRateLimits(tx, config, [limit], now);
  await saveDeliveries(
    tx,
    buildAlerts(account, [contact], openAlert.eventId, logger),
  );
};
