import { useEffect, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';

import { useReducedMotion } from '../../hooks/ui/useReducedMotion.js';
import { useIsAppActive } from '../../hooks/useStoreState.js';
import { colors, sizes } from '../../theme.js';

const DURATION_MS = 900;
const START_OPACITY = 0.6;
const END_SCALE = 1.25;

/** Expands once from its parent's edge each time `isActive` becomes true. */
const Ripple = ({ isActive }) => {
  const [progress] = useState(() => new Animated.Value(1));
  const wasActiveRef = useRef(isActive);
  const isMotionReduced = useReducedMotion();
  const canAnimate = useIsAppActive() && !isMotionReduced;

  useEffect(() => {
    if (isActive && !wasActiveRef.current && canAnimate) {
      progress.setValue(0);
      Animated.timing(progress, {
        toValue: 1,
        duration: DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }).start();
    }
    wasActiveRef.current = isActive;
  }, [isActive, canAnimate, progress]);

  const interpolateProgress = outputRange =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return (
    <Animated.View
      testID="ripple"
      style={[
        StyleSheet.absoluteFill,
        styles.ripple,
        {
          opacity: interpolateProgress([START_OPACITY, 0]),
          transform: [{ scale: interpolateProgress([1, END_SCALE]) }],
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ripple: { backgroundColor: colors.success, borderRadius: sizes.pillRadius },
});

export default Ripple;
