import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageViewport } from '../../hooks/ui/usePageViewport.js';
import { spacing } from '../../theme.js';

/**
 * Wraps a control and its error. `ref.focus()`, which a form calls on its first
 * invalid field, scrolls both into view and focuses `inputRef`, if given.
 */
const FocusTarget = ({ ref, inputRef, children }) => {
  const viewport = usePageViewport();
  const viewRef = useRef(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);
  const applyFocus = useEffectEvent(() => {
    inputRef?.current.focus();
    viewport?.scrollIntoView(viewRef.current, inputRef?.current);
  });

  // Deferred to an effect, because the form calls `focus` before the error renders.
  useImperativeHandle(ref, () => ({
    focus: () => setFocusRequestCount(count => count + 1),
  }));
  useEffect(() => {
    if (focusRequestCount > 0) {
      applyFocus();
    }
  }, [focusRequestCount]);

  return (
    <View ref={viewRef} style={styles.container}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ container: { gap: spacing.small } });

export default FocusTarget;
