import { createSelector } from '@reduxjs/toolkit';
import { getPhoneNumberDetails, isSupportedCountry } from '@stillwell/domain';

import { createFormatter } from '../../../i18n/formatter.js';
import { resolveLanguage } from '../../../i18n/languages.js';
import { selectSettings, selectUser } from './account.js';

const DEFAULT_COUNTRY = 'US';

const selectDeviceLocale = state => state.runtime.deviceLocale;

/** The stored choice, or null while the app follows the phone. */
export const selectChosenLanguage = state => state.device.language;

const selectLanguage = state =>
  selectChosenLanguage(state) ??
  resolveLanguage(selectDeviceLocale(state).locales);

const selectDeviceCountry = state => {
  const { country } = selectDeviceLocale(state);
  return isSupportedCountry(country) ? country : DEFAULT_COUNTRY;
};

/** The country of the signed-in number, or without one the device's. */
export const selectUserCountry = createSelector(
  [selectUser, selectDeviceCountry],
  (user, deviceCountry) =>
    (user && getPhoneNumberDetails(user.phoneE164).country) ?? deviceCountry,
);

/** The fields from which the server formats this user's SMS and pushes. */
export const selectLocaleReport = createSelector(
  [selectDeviceLocale, selectLanguage],
  ({ timezone, utcOffsetMin, hourCycle }, locale) => ({
    timezone,
    utcOffsetMin,
    locale,
    hourCycle,
  }),
);

/** Null if the server's settings match the report, else a key for the difference. */
export const selectLocaleConflict = createSelector(
  [selectLocaleReport, selectSettings],
  (report, settings) => {
    const differences = Object.entries(report)
      .filter(([name, value]) => settings && settings[name] !== value)
      .map(([name, value]) => [name, value, settings[name]]);
    return differences.length > 0 ? JSON.stringify(differences) : null;
  },
);

/** True if another report from this device would change the server's settings. */
export const selectIsLocaleOverridden = state =>
  ![null, state.runtime.unresolvedLocaleConflict].includes(
    selectLocaleConflict(state),
  );

const createFormatterSelector = isNonBreaking =>
  createSelector(
    [selectDeviceLocale, selectLanguage],
    ({ hourCycle, getUtcOffsetMin }, locale) =>
      createFormatter({ locale, hourCycle, getUtcOffsetMin, isNonBreaking }),
  );

/** For notifications and the widget, whose texts must equal the server's pushes. */
export const selectFormatter = createFormatterSelector(false);
export const selectScreenFormatter = createFormatterSelector(true);

/** Formats as the server does, which follows the last device that reported. */
export const selectSmsFormatter = createSelector(
  [selectDeviceLocale, selectSettings],
  (deviceLocale, { locale, hourCycle, timezone, utcOffsetMin }) =>
    createFormatter({
      locale,
      hourCycle,
      getUtcOffsetMin: time =>
        (timezone === deviceLocale.timezone ? null : utcOffsetMin) ??
        deviceLocale.getUtcOffsetMin(time),
    }),
);
