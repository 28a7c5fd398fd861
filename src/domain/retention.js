import { DAY_MS } from './time.js';

// The server's retention jobs and the privacy policy both read these periods.
export const RETENTION_DAYS = {
  unconsentedAccount: 7,
  dormantAccount: 45,
  abandonedAccount: 400,
  unusedDevice: 400,
  // Events beyond History are kept this long to recognize a replayed operation.
  event: 30,
  delivery: 90,
  backup: 30,
};
export const PURGE_INTERVAL_DAYS = 7;

// A device's use is stored once per interval, so other requests write nothing.
export const LAST_USE_PRECISION_MS = DAY_MS;

// From this age of the stored last use, the number may have a new holder, who
// must not get the account.
export const DORMANCY_AGE_MS =
  RETENTION_DAYS.dormantAccount * DAY_MS + LAST_USE_PRECISION_MS;
