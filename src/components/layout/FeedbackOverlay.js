import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayInsetContext } from '../../hooks/ui/useOverlayInset.js';
import OfflineBanner from '../feedback/OfflineBanner.js';
import Toast from '../feedback/Toast.js';

/**
 * Positions the toast and the offline banner over the bottom of `children`, so
 * that neither moves them. Their scroll views get the distance to clear both.
 */
const FeedbackOverlay = ({ isVisible = true, children }) => {
  const [inset, setInset] = useState(0);
  // A smaller inset would move content that is scrolled to its end.
  const increaseInset = ({ nativeEvent: { layout } }) =>
    setInset(current => Math.max(current, layout.height));
  return (
    <View style={styles.container}>
      <OverlayInsetContext value={inset}>{children}</OverlayInsetContext>
      {isVisible && (
        <View onLayout={increaseInset} style={styles.overlay}>
          <Toast />
          <OfflineBanner />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    bottom: 0,
    maxHeight: '65%',
    pointerEvents: 'box-none',
    position: 'absolute',
    width: '100%',
  },
});

export default FeedbackOverlay;
