import { MINUTE_MS } from '@stillwell/domain';

export const OUTAGE_VARIABLES = {
  // The maximum is the longest grace time.
  OUTAGE_HOLD_MIN: { type: 'integer', minimum: 0, maximum: 360, default: 30 },
};

export const readOutageConfig = readVariable => ({
  outageHoldMs: readVariable('OUTAGE_HOLD_MIN') * MINUTE_MS,
});
