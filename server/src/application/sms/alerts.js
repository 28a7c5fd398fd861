import {
  buildAlertText,
  buildRecoveryText,
  isRecoveryDue,
  reconcileExtendedRetries,
  stopRetries,
} from '@stillwell/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import { getUserFormatter } from '../../lib/formatter.js';
import {
  buildDelivery,
  lockUserDeliveries,
  saveDeliveries,
} from './deliveries.js';

const formatAlertText = ({ user, settings, cycle }, logger) => {
  const formatForLocale = localeFields =>
    buildAlertText(
      settings,
      cycle.lastCheckInAt,
      getUserFormatter(localeFields),
    );
  try {
    return formatForLocale(user);
  } catch (error) {
    logger.error(
      { err: error, userId: user.id },
      'Formatting an alert failed; using English and UTC',
    );
    return formatForLocale({ timezone: 'UTC' });
  }
};

/** Returns one outbox row per contact for the alert event `eventId`. */
export const buildAlerts = (account, contacts, eventId, logger) => {
  const text = formatAlertText(account, logger);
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
    // Null until releaseRecoveries sees the result of the alert.
    nextAttemptAt: isRecoveryDue(alert) ? account.now : null,
    // Past the next deadline, the check-in no longer shows that all is well.
    expiresAt: account.cycle.deadlineAt,
  });

/** After a check-in: stops the alerts' retries and queues "all is well". */
export const closeAlerts = async (tx, account) => {
  const openAlerts = await lockUserDeliveries(
    tx,
    [account.user.id],
    and(eq(deliveries.kind, 'alert'), eq(deliveries.isRetryEnabled, true)),
    account.noWait,
  );
  const rows = openAlerts.flatMap(openAlert => {
    // A throttled first attempt must not go out after "all is well" has expired.
    const alert = stopRetries(
      { ...openAlert, expiresAt: account.cycle.deadlineAt },
      account.now,
    );
    if (!account.settings.recoverySmsEnabled) {
      return [alert];
    }
    const recovery = buildRecovery(account, alert);
    return [{ ...alert, recoveryId: recovery.id }, recovery];
  });
  await saveDeliveries(tx, rows);
};

/** Makes due each unscheduled "all is well" whose alert has finished. */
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

/** Ends or resumes the extended retries of each alert event with a new failure. */
export const reconcileAlerts = async (tx, changedDeliveries) => {
  const failedAlerts = changedDeliveries.filter(
    ({ kind, status, isLeased }) =>
      kind === 'alert' && status === 'failed' && !isLeased,
  );
  if (failedAlerts.length === 0) {
    return;
  }
  const listValues = key => [...new Set(failedAlerts.map(alert => alert[key]))];
  const eventIds = listValues('eventId');
  const failedIds = listValues('id');
  const alerts = await lockUserDeliveries(
    tx,
    listValues('userId'),
    inArray(deliveries.eventId, eventIds),
  );
  await saveDeliveries(
    tx,
    eventIds.flatMap(eventId =>
      reconcileExtendedRetries(
        alerts.filter(alert => alert.eventId === eventId),
        failedIds,
      ),
    ),
  );
};
