import { randomInt } from 'node:crypto';

import {
  buildSignInCodeText,
  DomainError,
  parsePhoneInput,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MIN,
} from '@stillwell/domain';
import { DEFAULT_LANGUAGE, resolveLanguage } from '@stillwell/i18n';

import { getUserFormatter } from '../../lib/formatter.js';
import { sendSms } from '../sms/sendSms.js';
import { consumeCodeLimits } from './codeLimits.js';
import { storeSignInCode } from './signInCodes.js';

// Rejections that point to toll fraud or an exhausted limit, not to a typing error.
const LOGGED_ERROR_CODES = [
  'phoneCountryUnsupported',
  'phoneNonGeographic',
  'phonePremiumRate',
  'rateLimited',
];

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

const admitCodeRequest = async (context, input, ipAddress) => {
  try {
    const phoneE164 = parsePhoneInput(input.phoneE164, input.country);
    const refundLimits = await consumeCodeLimits(context, phoneE164, ipAddress);
    return { phoneE164, refundLimits };
  } catch (error) {
    if (LOGGED_ERROR_CODES.includes(error.code)) {
      context.logger.warn(
        { reason: error.code, limitNames: error.limitNames },
        'Sign-in code request rejected',
      );
    }
    throw error;
  }
};

/** Texts a new code to `input.phoneE164`, and returns that number in E.164. */
export const sendSignInCode = async (context, input, ipAddress) => {
  const { phoneE164, refundLimits } = await admitCodeRequest(
    context,
    input,
    ipAddress,
  );
  const code = generateCode();
  // Resolved first, so that anonymous requests cannot fill the formatter cache.
  const locale = resolveLanguage([input.locale ?? DEFAULT_LANGUAGE]);
  const text = buildSignInCodeText(
    code,
    SIGN_IN_CODE_VALIDITY_MIN,
    getUserFormatter({ locale }),
  );
  // Not through the outbox, which would store the code in its text.
  const { outcome } = await sendSms(context, { kind: 'code', phoneE164, text });
  if (outcome === 'rejected') {
    await refundLimits();
  } else {
    await storeSignInCode(context, phoneE164, code);
  }
  if (outcome !== 'sent') {
    throw new DomainError('smsUnavailable', `SMS gateway outcome: ${outcome}`);
  }
  return phoneE164;
};
