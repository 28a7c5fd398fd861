import { applySnooze, DomainError, getCycleState } from '@stillwell/domain';

import {
  saveCycle,
  serializeAccountCycle,
  updateConsentedAccount,
} from '../account/accounts.js';
import { findEvent, recordEvent } from './events.js';

export const recordSnooze = (context, userId, operation) =>
  updateConsentedAccount(context, userId, async (tx, account) => {
    const { id } = operation;
    const { now } = account;
    const { cycle, at, effect } = applySnooze(account.cycle, operation, now);
    const event = { type: 'snooze', source: 'app', id, at };
    if (
      effect === 'duplicate' ||
      (id && (await findEvent(tx, userId, event)))
    ) {
      return account;
    }
    if (effect === 'rejected') {
      throw new DomainError(
        'snoozeNotAllowed',
        `Cannot snooze: state is ${getCycleState(cycle, now)} and snoozeCount is ${cycle.snoozeCount}`,
      );
    }
    await recordEvent(tx, account, event);
    return saveCycle(tx, account, cycle);
  }).then(serializeAccountCycle);
