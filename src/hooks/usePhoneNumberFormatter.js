import { useWindowDimensions } from 'react-native';

import { formatPhoneNumber } from '../i18n/phoneNumbers.js';
import { MAX_TEXT_SCALE, spacing, typography } from '../theme.js';

// The horizontal padding of a Card inside a Page.
const CARD_INSETS = 4 * spacing.large;
const MAX_FONT_SIZE = typography.body.fontSize * MAX_TEXT_SCALE;

/** Returns a formatPhoneNumber that keeps on one line what fits at any text size. */
export const usePhoneNumberFormatter = () => {
  const lineWidthEm =
    (useWindowDimensions().width - CARD_INSETS) / MAX_FONT_SIZE;
  return phoneE164 => formatPhoneNumber(phoneE164, lineWidthEm);
};
