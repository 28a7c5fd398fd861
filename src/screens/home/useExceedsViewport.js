import { useState } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { spacing } from '../../theme.js';

/**
 * Returns whether the first view in Home's unscrolled Page ends below the
 * viewport, and the onLayout handler for that view.
 */
export const useExceedsViewport = () => {
  const insets = useSafeAreaInsets();
  const viewportHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  const [height, setHeight] = useState(0);
  return [
    spacing.large + height > viewportHeight,
    ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  ];
};
