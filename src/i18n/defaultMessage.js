import { buildDefaultMessage } from '@stillwell/domain';

import { createFormatter } from './formatter.js';
import { LANGUAGES } from './languages.js';

/**
 * If `messageBody` is the default message of any language, returns that of
 * `formatter`. Returns any other `messageBody` unchanged.
 */
export const localizeDefaultMessage = (messageBody, phoneE164, formatter) => {
  const { language, getUtcOffsetMin } = formatter;
  // The current language is first, so that the usual case loads no other catalog.
  const isDefault = [language, ...Object.keys(LANGUAGES)].some(
    locale =>
      messageBody ===
      buildDefaultMessage(
        phoneE164,
        createFormatter({ locale, getUtcOffsetMin }),
      ),
  );
  return isDefault ? buildDefaultMessage(phoneE164, formatter) : messageBody;
};
