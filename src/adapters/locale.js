import { MINUTE_MS } from '@stillwell/domain';
import { AppState, NativeModules } from 'react-native';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

// react-native-localize emits no events, and the zone can change with the app open.
const POLL_INTERVAL_MS = MINUTE_MS;

const getLanguageTags = () =>
  getLocales().map(({ languageTag }) => languageTag);

const getHourCycle = () => (uses24HourClock() ? 'h23' : 'h12');

// Date#getTimezoneOffset is unusable: Hermes caches the zone until the process ends.
const getUtcOffsetMin = time =>
  NativeModules.StillwellTimeZone.getUtcOffsetMin(time);

const serializeSettings = () =>
  [getLanguageTags(), getCountry(), getHourCycle(), getTimeZone()].join();

const subscribe = listener => {
  let previousSettings = serializeSettings();
  const notifyIfChanged = () => {
    const settings = serializeSettings();
    if (settings !== previousSettings) {
      previousSettings = settings;
      listener();
    }
  };
  const intervalId = setInterval(notifyIfChanged, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', notifyIfChanged);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
};

export const createLocale = () => ({
  getLocales: getLanguageTags,
  getCountry,
  getHourCycle,
  getTimeZone,
  getUtcOffsetMin,
  subscribe,
});
