import { subscribeWhileActive } from './deviceState.js';

const LOCALE_KEYS = ['timeZone', 'locale', 'hourCycle'];
// Android reports a zone in this form when the network gives only an offset.
const GMT_OFFSET_PATTERN = /^GMT(?:([+-])(\d\d):(\d\d))?/;

// Constructing an Intl.DateTimeFormat is too slow to repeat for each time.
const offsetFormats = {};

const formatGmtOffset = (timeZone, time) => {
  offsetFormats[timeZone] ??= new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return offsetFormats[timeZone].formatToParts(time).at(-1).value;
};

const getZoneOffsetMin = (timeZone, time) => {
  const [, sign, hours = 0, minutes = 0] =
    GMT_OFFSET_PATTERN.exec(timeZone) ??
    GMT_OFFSET_PATTERN.exec(formatGmtOffset(timeZone, time));
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
};

/** Reports the device state's settings, and the host's for those that are null. */
export const createFakeLocale = device => {
  const { getState } = device;
  const host = new Intl.DateTimeFormat().resolvedOptions();
  const getLocale = () =>
    getState().locale ?? globalThis.navigator?.language ?? host.locale;
  const getTimeZone = () => getState().timeZone ?? host.timeZone;
  const getDefaultHourCycle = () =>
    new Intl.DateTimeFormat(getLocale(), { hour: 'numeric' }).resolvedOptions()
      .hour12
      ? 'h12'
      : 'h23';

  return {
    getLocales: () => [getLocale()],
    getCountry: () => new Intl.Locale(getLocale()).maximize().region,
    getHourCycle: () => getState().hourCycle ?? getDefaultHourCycle(),
    getTimeZone,
    getUtcOffsetMin: time => getZoneOffsetMin(getTimeZone(), time),
    subscribe: listener => subscribeWhileActive(device, LOCALE_KEYS, listener),
  };
};
