import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayInsetContext } from '../../hooks/ui/useOverlayInset.js';
import OfflineBanner from '../feedback/OfflineBanner.js';
import Toast from '../feedback/Toast.js';

const DEFAULT_MAX_HEIGHT = '65%';

/**
 * Positions the toast and the offline banner over the bottom of `children`, so
 * that neither moves them. Their scroll views get the distance to clear both.
 * With `reservedBounds`, a {top, bottom} within `children`, the toast takes
 * the larger of the areas above and below.
 */
const FeedbackOverlay = ({ isVisible = true, reservedBounds, children }) => {
  const [height, setHeight] = useState(0);
  const [inset, setInset] = useState(0);
  // A smaller inset would move content that is scrolled to its end.
  const increaseInset = ({ nativeEvent: { layout } }) =>
    setInset(current => Math.max(current, layout.height));
  const bounds = height > 0 && reservedBounds;
  const heightBelow = bounds && height - bounds.bottom;
  const isToastAbove = bounds && bounds.top > heightBelow;
  const maxHeight = bounds && !isToastAbove ? heightBelow : DEFAULT_MAX_HEIGHT;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={styles.container}
    >
      <OverlayInsetContext value={inset}>{children}</OverlayInsetContext>
      {isVisible && isToastAbove && (
        <View style={[styles.overlay, styles.top, { maxHeight: bounds.top }]}>
          <Toast />
        </View>
      )}
      {isVisible && (
        <View
          onLayout={increaseInset}
          style={[styles.overlay, styles.bottom, { maxHeight }]}
        >
          {!isToastAbove && <Toast />}
          <OfflineBanner />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: { pointerEvents: 'box-none', position: 'absolute', width: '100%' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});

export default FeedbackOverlay;
