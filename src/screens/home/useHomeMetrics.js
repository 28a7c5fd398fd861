import { useWindowDimensions } from 'react-native';

import { spacing } from '../../theme.js';

const MIN_REGULAR_WINDOW_HEIGHT = 720;

// Display text is already twice the body size. Scaling it further would clip
// the button's label, and would move the button whenever the countdown wraps.
const createMetrics = ({ fontSize, lineHeight, ...buttonMetrics }) => ({
  ...buttonMetrics,
  headlineHeight: 2 * lineHeight,
  displayTextProps: {
    isCentered: true,
    allowFontScaling: false,
    style: {
      fontSize,
      lineHeight,
      fontWeight: '700',
      fontVariant: ['tabular-nums'],
    },
  },
});

const REGULAR_METRICS = createMetrics({
  discDiameter: 212,
  ringGap: spacing.medium,
  fontSize: 40,
  lineHeight: 46,
});
const COMPACT_METRICS = createMetrics({
  discDiameter: 184,
  ringGap: spacing.small,
  fontSize: 36,
  lineHeight: 42,
});

/** Returns the sizes of the headline and the check-in button for this window. */
export const useHomeMetrics = () =>
  useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT
    ? COMPACT_METRICS
    : REGULAR_METRICS;
