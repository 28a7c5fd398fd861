import {
  applySettingsChange,
  DomainError,
  formatIsoTime,
  parseTextField,
} from '@stillwell/domain';

import { settings as settingsTable } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { isKnownTimeZone } from '../../lib/timeZones.js';
import {
  readAccount,
  saveCycle,
  saveTimeZone,
  updateConsentedAccount,
} from './accounts.js';

const TEXT_FIELDS = ['senderName', 'messageBody'];

const saveSettings = prepareUpsert(settingsTable);

const serializeSettings = ({ settings, user, cycle }) => ({
  ...settings,
  timezone: user.timezone,
  pausedUntil: formatIsoTime(cycle.pausedUntil),
});

export const getSettings = async (context, userId) =>
  serializeSettings(await readAccount(context, userId));

export const updateSettings = (context, userId, { timezone, ...changes }) => {
  for (const field of TEXT_FIELDS.filter(name => name in changes)) {
    changes[field] = parseTextField(field, changes[field]);
  }
  if (timezone !== undefined && !isKnownTimeZone(timezone)) {
    throw new DomainError('timezoneUnknown', 'timezone is not an IANA zone', {
      field: 'timezone',
    });
  }
  return updateConsentedAccount(context, userId, async (tx, previous) => {
    const { user, cycle, now } = previous;
    const settings = { ...previous.settings, ...changes };
    await saveSettings(tx, [settings]);
    const account = await saveTimeZone(
      tx,
      { ...previous, settings },
      timezone ?? user.timezone,
    );
    // The cycle's reminders depend on the settings, so its revision advances.
    await saveCycle(tx, account, applySettingsChange(cycle, settings, now));
    return serializeSettings(account);
  });
};
