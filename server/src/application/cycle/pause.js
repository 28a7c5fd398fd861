import { getResumeTime, pauseCycle, resumeCycle } from '@stillwell/domain';

import {
  saveCycle,
  serializeAccountCycle,
  updateConsentedAccount,
} from '../account/accounts.js';
import { consumeRateLimits, createDailyLimit } from '../auth/rateLimits.js';
import { recordEvent } from './events.js';

// Bounds the pause and resume events of one account.
const MAX_PAUSES_PER_DAY = 50;

export const pauseMonitoring = (context, userId, durationDays) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    const { cycle, settings, now } = account;
    const pausedCycle = pauseCycle(cycle, settings, durationDays, now);
    const limit = createDailyLimit(MAX_PAUSES_PER_DAY, 'pause', userId);
    await consumeRateLimits(tx, context.config, [limit], now);
    await recordEvent(tx, account, { type: 'pause', source: 'app' });
    return saveCycle(tx, account, pausedCycle);
  }).then(serializeAccountCycle);

export const resumeMonitoring = (context, userId) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    const { cycle, settings, now } = account;
    if (cycle.state !== 'Paused') {
      return account;
    }
    const at = getResumeTime(cycle, now);
    await recordEvent(tx, account, { type: 'resume', source: 'app', at });
    return saveCycle(tx, account, resumeCycle(cycle, settings, now));
  }).then(serializeAccountCycle);
