import {
  buildDefaultMessage,
  DEFAULT_SETTINGS,
  DomainError,
  formatIsoTime,
  isAwaitingConsent,
  listConsentDataCategories,
  stopMonitoring,
} from '@stillwell/domain';
import { eq } from 'drizzle-orm';

import {
  consents,
  contactRemovals,
  contacts,
  deliveries,
  settings,
  users,
} from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { getUserFormatter } from '../../lib/formatter.js';
import { hasContacts } from '../contacts/contactList.js';
import { restartMonitoring } from '../cycle/checkIns.js';
import { saveCycle, updateAccount } from './accounts.js';
import { getUser } from './users.js';

const saveConsents = prepareUpsert(consents);

export const getConsent = async ({ db, config }, userId) => {
  const formatter = getUserFormatter(await getUser({ db }, userId));
  const [consent] = await db
    .select()
    .from(consents)
    .where(eq(consents.userId, userId));
  return {
    version: config.consentVersion,
    dataCategories: listConsentDataCategories(formatter),
    consent: consent
      ? {
          ...consent,
          agreedAt: formatIsoTime(consent.agreedAt),
          withdrawnAt: formatIsoTime(consent.withdrawnAt),
        }
      : null,
  };
};

export const giveConsent = async (context, userId, input) => {
  const { version, processingAgreed, smsAgreed } = input;
  if (version !== context.config.consentVersion) {
    throw new DomainError(
      'consentVersionMismatch',
      `version must be ${context.config.consentVersion}`,
      { field: 'version' },
    );
  }
  await updateAccount(context, userId, async (tx, account) => {
    const { cycle, now } = account;
    if (!isAwaitingConsent(cycle)) {
      return;
    }
    await saveConsents(tx, [
      { userId, version, processingAgreed, smsAgreed, agreedAt: now },
    ]);
    await tx.update(users).set({ eraseAt: null }).where(eq(users.id, userId));
    const isRenewal = cycle.stopReason === 'consentOutdated';
    if (isRenewal && (await hasContacts(tx, userId))) {
      await restartMonitoring(context, tx, account);
    } else {
      const stopReason = isRenewal ? 'noContacts' : 'setupIncomplete';
      await saveCycle(tx, account, stopMonitoring(cycle, stopReason));
    }
  });
  return getConsent(context, userId);
};

/**
 * Stops monitoring, erases every copy of the contacts, and replaces the user's
 * message with `messageBody`.
 */
export const applyWithdrawal = async (tx, account, { messageBody }) => {
  const { user, cycle, consent, now } = account;
  await saveCycle(tx, account, stopMonitoring(cycle, 'consentRequired'));
  for (const table of [contacts, contactRemovals, deliveries]) {
    await tx.delete(table).where(eq(table.userId, user.id));
  }
  await tx
    .update(settings)
    .set({ senderName: DEFAULT_SETTINGS.senderName, messageBody })
    .where(eq(settings.userId, user.id));
  await tx
    .update(consents)
    .set({ withdrawnAt: consent?.withdrawnAt ?? now })
    .where(eq(consents.userId, user.id));
};

export const withdrawConsent = (context, userId) =>
  updateAccount(context, userId, (tx, account) => {
    const { user } = account;
    return applyWithdrawal(tx, account, {
      messageBody: buildDefaultMessage(user.phoneE164, getUserFormatter(user)),
    });
  });
