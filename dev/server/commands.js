import { DAY_MS, formatIsoTime } from '@stillwell/domain';

import { blockNumber } from '../../server/src/application/contacts/contactRemovals.js';
import { deleteAllRows } from '../database.js';
import { advanceClock } from './advanceClock.js';
import { DEFAULT_OVERRIDES } from './overrides.js';

const getNextConsentVersion = version =>
  formatIsoTime(Date.parse(version) + DAY_MS).slice(0, 10);

/** Returns the dev panel's commands by name. Each takes its request's body. */
export const createDevCommands = ({
  context,
  serverSwitch,
  getOverrides,
  setOverrides,
}) => {
  const { db, smsSender, pushGateway } = context;
  const addClockOffset = durationMs =>
    setOverrides({ clockOffsetMs: getOverrides().clockOffsetMs + durationMs });

  return {
    'advance-clock': ({ durationMs }) =>
      serverSwitch.isDown()
        ? addClockOffset(durationMs)
        : advanceClock(context, durationMs, addClockOffset),
    'set-server-down': ({ isDown }) =>
      isDown ? serverSwitch.stopServer() : serverSwitch.startServer(),
    'set-gateway-down': ({ isDown }) =>
      smsSender.setGatewayFailure(isDown ? 'rejected' : null),
    'set-sms-failure': ({ phoneE164, isFailing }) =>
      smsSender.setFailure(phoneE164, isFailing ? 'rejected' : null),
    'block-number': ({ phoneE164 }) => blockNumber(context, phoneE164),
    'change-consent-version': () =>
      setOverrides({
        consentVersion: getNextConsentVersion(getOverrides().consentVersion),
      }),
    reset: async () => {
      // A running scheduler would record the clock's reset as a step back.
      await serverSwitch.stopServer();
      await setOverrides(DEFAULT_OVERRIDES);
      await deleteAllRows(db);
      smsSender.reset();
      pushGateway.reset();
      await serverSwitch.startServer();
    },
  };
};
