import {
  applyCheckIn,
  DomainError,
  getCheckInOutcome,
  hasOpenAlert,
} from '@stillwell/domain';

import {
  assertConsent,
  saveCycle,
  serializeAccountCycle,
} from '../account/accounts.js';
import { updateAccountInBatch } from '../account/batchedUpdates.js';
import { saveDeviceLocale } from '../account/deviceLocale.js';
import { consumeRateLimits, createDailyLimit } from '../auth/rateLimits.js';
import { hasContacts } from '../contacts/contactList.js';
import { closeAlerts } from '../sms/alerts.js';
import { findEvent, recordEvent } from './events.js';

// Bounds the History rows written by check-ins that move no deadline.
const MAX_STALE_CHECK_INS_PER_DAY = 1000;

/** Returns the new `account`, and the time `at` which `operation` is recorded. */
const storeCheckIn = async (context, tx, previousAccount, operation) => {
  const { id, source } = operation;
  const { user, settings, now } = previousAccount;
  const { cycle, at, effect } = applyCheckIn(
    previousAccount.cycle,
    settings,
    operation,
    now,
  );
  if (effect === 'duplicate') {
    return { account: previousAccount, at };
  }
  const event = { type: 'checkIn', id, source, at };
  if (!(await recordEvent(tx, previousAccount, event))) {
    return {
      account: previousAccount,
      at: (await findEvent(tx, user.id, event)).at,
    };
  }
  if (effect === 'recorded') {
    const limit = createDailyLimit(
      MAX_STALE_CHECK_INS_PER_DAY,
      'staleCheckIn',
      user.id,
    );
    await consumeRateLimits(tx, context.config, [limit], now);
    return { account: await saveCycle(tx, previousAccount, cycle), at };
  }

  const account = await saveCycle(tx, previousAccount, cycle);
  if (previousAccount.cycle.state === 'Paused') {
    await recordEvent(tx, previousAccount, { type: 'resume', source, at });
  }
  return { account, at };
};

const processCheckIn = async (context, tx, previousAccount, operation) => {
  const { account: storedAccount, at } = await storeCheckIn(
    context,
    tx,
    previousAccount,
    operation,
  );
  const outcome = getCheckInOutcome(
    storedAccount.cycle,
    storedAccount.settings,
    at,
    storedAccount.now,
  );
  // A superseded check-in may come from a second phone that was left at home.
  const account =
    outcome === 'superseded'
      ? storedAccount
      : await saveDeviceLocale(tx, storedAccount, operation);
  if (hasOpenAlert(previousAccount.cycle) && !hasOpenAlert(account.cycle)) {
    await closeAlerts(tx, account);
  }
  return { account, outcome };
};

/** Restarts a stopped cycle with a check-in at the current time. */
export const restartMonitoring = async (context, tx, account) => {
  await processCheckIn(context, tx, account, {
    at: account.now,
    source: 'app',
  });
};

export const recordCheckIn = (context, userId, operation) =>
  updateAccountInBatch(context, userId, async (tx, account) => {
    assertConsent(context, account);
    if (account.cycle.state === null && !(await hasContacts(tx, userId))) {
      throw new DomainError(
        'noContacts',
        'Monitoring needs at least 1 contact',
      );
    }
    return processCheckIn(context, tx, account, operation);
  }).then(({ account, outcome }) => ({
    outcome,
    ...serializeAccountCycle(account),
  }));
