import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePageViewport } from '../../hooks/ui/usePageViewport.js';
import { useReducedMotion } from '../../hooks/ui/useReducedMotion.js';
import { sizes, spacing } from '../../theme.js';

/**
 * The fields of a step, as a direct child of its Page. `ref.scrollForward()`
 * scrolls up to one viewport towards their end, and returns false without
 * scrolling if that end is not below the viewport.
 */
const StepFields = ({ ref, children }) => {
  const { getVisibleBounds, scrollTo } = usePageViewport();
  const isMotionReduced = useReducedMotion();
  const [fieldsBottom, setFieldsBottom] = useState(0);

  useImperativeHandle(ref, () => ({
    scrollForward: () => {
      const { top, bottom } = getVisibleBounds();
      const hiddenHeight = fieldsBottom - bottom;
      // Up to spacing.large is only the padding of a card or a picker.
      if (hiddenHeight <= spacing.large) {
        return false;
      }
      // The viewports overlap, so that each control is whole in one of them.
      const maxDistance = Math.max(bottom - top - sizes.control, sizes.control);
      scrollTo({
        y: top + Math.min(hiddenHeight + spacing.large, maxDistance),
        animated: !isMotionReduced,
      });
      return true;
    },
  }));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setFieldsBottom(layout.y + layout.height)
      }
      style={styles.fields}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ fields: { gap: spacing.large } });

export default StepFields;
