import { useWindowDimensions } from 'react-native';

import { typography } from '../../theme.js';

const SHORT_WINDOW_HEIGHT = 640;

/** A smaller headline on short screens keeps "I'm OK" in view at large text sizes. */
export const useHeadlineStyle = () =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT && typography.title;
