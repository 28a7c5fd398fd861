import {
  buildAlertText,
  buildRecoveryText,
  isRecoveryDue,
  stopRetries,
} from '@stillwell/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { buildDelivery, saveDeliveries } from './deliveries.js';

/** Returns one outbox row per contact for the alert event `eventId`. */
export const buildAlerts = (account, contacts, eventId) => {
  const text = buildAlertText(
    account.settings,
    account.cycle.lastCheckInAt,
    getUserFormatter(account.user),
  );
  return contacts.map(({ id, name, phoneE164 }) =>
    buildDelivery(account, {
      kind: 'alert',
      contactId: id,
      contactName: name,
      phoneE164,
      text,
      eventId,
    }),
  );
};

const buildRecovery = (account, alert) =>
  buildDelivery(account, {
    kind: 'recovery',
    contactId: alert.contactId,
    phoneE164: alert.phoneE164,
    text: buildRecoveryText(
      account.settings,
      account.cycle.lastCheckInAt,
      getUserFormatter(account.user),
    ),
    // Held until releaseRecoveries sees the result of the alert.
    nextAttemptAt: isRecoveryDue(alert) ? account.now : null,
    // Past the next deadline, the check-in no longer shows that all is well.
    expiresAt: account.cycle.deadlineAt,
  });

/** After a check-in: stops the alerts' retries and queues "all is well". */
export const closeAlerts = async (tx, account) => {
  const openAlerts = await tx
    .select()
    .from(deliveries, { forceIndex: 'sms_deliveries_user' })
    .where(
      and(
        eq(deliveries.userId, account.user.id),
        eq(deliveries.kind, 'alert'),
        eq(deliveries.isRetryEnabled, true),
      ),
    )
    .for('update');
  const rows = openAlerts.flatMap(openAlert => {
    const alert = stopRetries(openAlert, account.now);
    if (!account.settings.recoverySmsEnabled) {
      return [alert];
    }
    const recovery = buildRecovery(account, alert);
    return [{ ...alert, recoveryId: recovery.id }, recovery];
  });
  await saveDeliveries(tx, rows);
};

/** Makes due each held "all is well" whose alert is now over. */
export const releaseRecoveries = async (tx, changedDeliveries, now) => {
  const recoveryIds = changedDeliveries
    .filter(delivery => delivery.recoveryId && isRecoveryDue(delivery))
    .map(({ recoveryId }) => recoveryId);
  if (recoveryIds.length === 0) {
    return;
  }
  await tx
    .update(deliveries)
    .set({ nextAttemptAt: now })
    .where(
      and(
        inArray(deliveries.id, recoveryIds),
        eq(deliveries.status, 'queued'),
        isNull(deliveries.nextAttemptAt),
      ),
    );
};
