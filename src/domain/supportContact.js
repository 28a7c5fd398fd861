import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import { find as findLinks } from 'linkifyjs';

/** Returns the URL of the web address, email address or international number in `text`, or null. */
export const findContactUrl = text => {
  const [link] = findLinks(text, { defaultProtocol: 'https' });
  const phoneE164 = findPhoneNumbersInText(text)[0]?.number.number;
  return link?.href ?? (phoneE164 ? `tel:${phoneE164}` : null);
};
