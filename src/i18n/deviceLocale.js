import { CALLING_CODES_BY_COUNTRY } from '@stillwell/domain';

import { createFormatter } from './formatter.js';

const DEFAULT_COUNTRY = 'US';

const getLocaleOptions = () => new Intl.DateTimeFormat().resolvedOptions();

export const getDeviceTimeZone = () => getLocaleOptions().timeZone;

export const getDeviceUtcOffsetMin = time =>
  -new Date(time).getTimezoneOffset();

export const deviceFormatter = createFormatter({
  getUtcOffsetMin: getDeviceUtcOffsetMin,
});

export const getDeviceCountry = () =>
  getLocaleOptions()
    .locale.split('-')
    .find(subtag => subtag in CALLING_CODES_BY_COUNTRY) ?? DEFAULT_COUNTRY;
