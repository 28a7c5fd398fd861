import {
  CONSENT_DATA_CATEGORIES,
  DEFAULT_SETTINGS,
  DomainError,
  formatIsoTime,
  isAwaitingConsent,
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
import { hasContacts } from '../contacts/contactList.js';
import { restartMonitoring } from '../cycle/checkIns.js';
import { saveCycle, updateAccount } from './accounts.js';

const saveConsents = prepareUpsert(consents);

export const getConsent = async ({ db, config }, userId) => {
  const [consent] = await db
    .select()
    .from(consents)
    .where(eq(consents.userId, userId));
  return {
    version: config.consentVersion,
    dataCategories: CONSENT_DATA_CATEGORIES,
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
      await saveCycle(tx, account, stopMonitoring(cycle, stopReason, now));
    }
  });
  return getConsent(context, userId);
};

/** Stops monitoring and erases every copy of the contacts and the message. */
export const applyWithdrawal = async (tx, account) => {
  const { user, cycle, consent, now } = account;
  await saveCycle(tx, account, stopMonitoring(cycle, 'consentRequired', now));
  for (const table of [contacts, contactRemovals, deliveries]) {
    await tx.delete(table).where(eq(table.userId, user.id));
  }
  const { senderName, messageBody } = DEFAULT_SETTINGS;
  await tx
    .update(settings)
    .set({ senderName, messageBody })
    .where(eq(settings.userId, user.id));
  await tx
    .update(consents)
    .set({ withdrawnAt: consent?.withdrawnAt ?? now })
    .where(eq(consents.userId, user.id));
};

export const withdrawConsent = (context, userId) =>
  updateAccount(context, userId, applyWithdrawal);
