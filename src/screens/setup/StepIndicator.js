import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { colors, sizes, spacing } from '../../theme.js';

const MESSAGES = defineMessages({
  step: {
    id: 'setup.step',
    defaultMessage: 'Step {stepNumber} of {stepCount}',
  },
});

const StepIndicator = ({ stepIndex, stepCount }) => {
  const text = useFormatter().formatMessage(MESSAGES.step, {
    stepNumber: stepIndex + 1,
    stepCount,
  });
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="secondaryText" style={styles.text}>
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
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.small,
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.large,
    paddingTop: spacing.large,
    width: '100%',
  },
  text: { fontVariant: ['tabular-nums'] },
  segment: {
    backgroundColor: colors.border,
    borderRadius: sizes.pillRadius,
    flex: 1,
    height: 6,
  },
  reached: { backgroundColor: colors.link },
});

export default StepIndicator;
