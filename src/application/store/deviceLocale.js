import { updateRuntime } from './slices/runtime.js';

/** Copies the locale adapter's values to the store. */
export const readDeviceLocale =
  () =>
  (dispatch, getState, { clock, locale }) => {
    const deviceLocale = {
      locales: locale.getLocales(),
      country: locale.getCountry(),
      hourCycle: locale.getHourCycle(),
      timezone: locale.getTimeZone(),
      utcOffsetMin: locale.getUtcOffsetMin(clock.now()),
      getUtcOffsetMin: locale.getUtcOffsetMin,
    };
    dispatch(updateRuntime({ deviceLocale }));
  };
