import { useState } from 'react';

import { getRingsDiameter } from '../../components/ui/Rings.js';
import { spacing } from '../../theme.js';
import { useHomeMetrics } from './useHomeMetrics.js';

/**
 * Returns the {top, bottom} of CheckInButton in the unscrolled Page, or null in
 * a `state` without it, and the onLayout handler for the content above it.
 */
export const useCheckInButtonBounds = state => {
  const { discDiameter, ringGap } = useHomeMetrics();
  const [heightAbove, setHeightAbove] = useState(0);
  const top = spacing.large + heightAbove;
  const bottom = top + getRingsDiameter(discDiameter, ringGap);
  const isDisplayed = heightAbove > 0 && ![null, 'Paused'].includes(state);
  return [
    isDisplayed ? { top, bottom } : null,
    ({ nativeEvent }) => setHeightAbove(nativeEvent.layout.height),
  ];
};
