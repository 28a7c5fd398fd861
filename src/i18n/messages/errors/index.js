import {
  HOUR_MS,
  MAX_CONTACT_COUNT,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  TEXT_LIMITS,
} from '@stillwell/domain';

import { ACCOUNT_ERROR_MESSAGES } from './account.js';
import { CONTACT_ERROR_MESSAGES } from './contacts.js';
import { CYCLE_ERROR_MESSAGES } from './cycle.js';
import { GENERAL_ERROR_MESSAGES } from './general.js';
import { INPUT_ERROR_MESSAGES } from './input.js';
import { SIGN_IN_ERROR_MESSAGES } from './signIn.js';

const MESSAGES_BY_CODE = {
  ...ACCOUNT_ERROR_MESSAGES,
  ...CONTACT_ERROR_MESSAGES,
  ...CYCLE_ERROR_MESSAGES,
  ...GENERAL_ERROR_MESSAGES,
  ...INPUT_ERROR_MESSAGES,
  ...SIGN_IN_ERROR_MESSAGES,
};

/** Returns the user's text for an error of the API, the domain or the app. */
export const formatError = ({ code, field, retryAfterMs }, formatter) => {
  const waitMs = retryAfterMs || MINUTE_MS;
  const isLongWait = waitMs > HOUR_MS;
  return formatter.formatMessage(
    MESSAGES_BY_CODE[code] ?? MESSAGES_BY_CODE.unexpected,
    {
      field,
      ...TEXT_LIMITS[field],
      codeLength: SIGN_IN_CODE_LENGTH,
      maxContactCount: MAX_CONTACT_COUNT,
      waitUnit: isLongWait ? 'hour' : 'minute',
      waitCount: Math.ceil(waitMs / (isLongWait ? HOUR_MS : MINUTE_MS)),
    },
  );
};
