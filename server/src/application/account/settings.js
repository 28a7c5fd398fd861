import {
  applySettingsChange,
  DomainError,
  formatIsoTime,
  parseTextField,
} from '@stillwell/domain';

import { settings as settingsTable } from '../../db/schema.js';
import { prepareUpsert } from '../../db/upsert.js';
import { getOffsetLookup, resolveTimeZone } from '../../lib/timeZones.js';
import {
  readAccount,
  saveCycle,
  serializeAccountCycle,
  updateAccount,
  updateConsentedAccount,
} from './accounts.js';
import { saveDeviceLocale } from './deviceLocale.js';

const TEXT_FIELDS = ['senderName', 'messageBody'];

const saveSettingsRows = prepareUpsert(settingsTable);

const serializeSettings = ({ settings, user, cycle, now }) => ({
  ...settings,
  timezone: user.timezone,
  utcOffsetMin: getOffsetLookup(user)(now),
  locale: user.locale,
  hourCycle: user.hourCycle,
  pausedUntil: formatIsoTime(cycle.pausedUntil),
});

export const getSettings = async (context, userId) =>
  serializeSettings(await readAccount(context, userId));

const parseChanges = input => {
  const changes = { ...input };
  for (const field of TEXT_FIELDS.filter(name => name in input)) {
    changes[field] = parseTextField(field, input[field]);
  }
  if ('sleepStartHour' in input || 'sleepEndHour' in input) {
    changes.sleepHoursConfirmed = true;
  }
  return changes;
};

const assertTimeZoneUsable = ({ user, now }, report) => {
  const { timezone = user.timezone } = report;
  if (
    timezone !== user.timezone &&
    !resolveTimeZone(report, user.timezone, now)
  ) {
    throw new DomainError(
      'timezoneUnknown',
      'timezone is not a known IANA zone, and utcOffsetMin is missing',
      { field: 'timezone' },
    );
  }
};

const saveSettings = async (tx, account, changes) => {
  const settings = { ...account.settings, ...changes };
  await saveSettingsRows(tx, [settings]);
  // The cycle's reminders depend on the settings, so its revision advances.
  const cycle = applySettingsChange(account.cycle, settings, account.now);
  return saveCycle(tx, { ...account, settings }, cycle);
};

export const updateSettings = (context, userId, input) => {
  const { timezone, utcOffsetMin, locale, hourCycle, ...settingsInput } = input;
  const report = { timezone, utcOffsetMin, locale, hourCycle };
  const changes = parseChanges(settingsInput);
  const hasChanges = Object.keys(changes).length > 0;
  // The language can be chosen before the consent is read.
  const runUpdate = hasChanges ? updateConsentedAccount : updateAccount;
  return runUpdate(context, userId, async (tx, previousAccount) => {
    assertTimeZoneUsable(previousAccount, report);
    const account = await saveDeviceLocale(tx, previousAccount, report);
    return hasChanges ? saveSettings(tx, account, changes) : account;
  }).then(account => ({
    ...serializeSettings(account),
    cycle: serializeAccountCycle(account),
  }));
};
