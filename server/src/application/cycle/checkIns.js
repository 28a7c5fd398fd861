import { applyCheckIn, DomainError } from '@stillwell/domain';

import { isKnownTimeZone } from '../../lib/timeZones.js';
import {
  saveCycle,
  saveTimeZone,
  serializeAccountCycle,
  updateConsentedAccount,
} from '../account/accounts.js';
import { consumeRateLimits, createDailyLimit } from '../auth/rateLimits.js';
import { hasContacts } from '../contacts/contactList.js';
import { closeAlerts } from '../sms/alerts.js';
import { recordEvent } from './events.js';

// Bounds the History rows written by check-ins that move no deadline.
const MAX_STALE_CHECK_INS_PER_DAY = 1000;

const storeCheckIn = async (context, tx, previous, operation) => {
  const { id, source, timezone } = operation;
  const { user, settings, now } = previous;
  const { cycle, at, outcome } = applyCheckIn(
    previous.cycle,
    settings,
    operation,
    now,
  );
  if (
    outcome === 'duplicate' ||
    !(await recordEvent(tx, previous, { type: 'checkIn', id, source, at }))
  ) {
    return previous;
  }
  if (outcome === 'recorded') {
    const limit = createDailyLimit(
      MAX_STALE_CHECK_INS_PER_DAY,
      'staleCheckIn',
      user.id,
    );
    await consumeRateLimits(tx, context.config, [limit], now);
    return saveCycle(tx, previous, cycle);
  }

  const account = await saveTimeZone(
    tx,
    await saveCycle(tx, previous, cycle),
    isKnownTimeZone(timezone) ? timezone : user.timezone,
  );
  if (previous.cycle.state === 'Paused') {
    await recordEvent(tx, previous, { type: 'resume', source, at });
  }
  if (previous.cycle.lastAlertAt > previous.cycle.lastCheckInAt) {
    await closeAlerts(tx, account);
  }
  return account;
};

/** Restarts a stopped cycle with a check-in at the current time. */
export const restartMonitoring = (context, tx, account) =>
  storeCheckIn(context, tx, account, { at: account.now, source: 'app' });

export const recordCheckIn = (context, userId, operation) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    if (account.cycle.state === null && !(await hasContacts(tx, userId))) {
      throw new DomainError(
        'noContacts',
        'Monitoring needs at least 1 contact',
      );
    }
    return storeCheckIn(context, tx, account, operation);
  }).then(serializeAccountCycle);
