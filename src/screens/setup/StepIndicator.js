import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { colors, sizes, spacing } from '../../theme.js';

const StepIndicator = ({ stepIndex, stepCount }) => {
  const text = `Step ${stepIndex + 1} of ${stepCount}`;
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index <= stepIndex && styles.reached]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  segment: {
    backgroundColor: colors.border,
    borderRadius: sizes.pillRadius,
    flex: 1,
    height: 6,
  },
  reached: { backgroundColor: colors.link },
});

export default StepIndicator;
