import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { STATE_LABELS } from '../../i18n/messages/statuses.js';
import { colors, sizes, spacing, stateColors } from '../../theme.js';
import AppText from '../ui/AppText.js';

const STOPPED_COLORS = { foreground: colors.text, background: colors.border };

const StatusPill = ({ state }) => {
  const label = STATE_LABELS[state] ?? 'Not monitoring';
  const { foreground, background } = stateColors[state] ?? STOPPED_COLORS;
  useAnnouncement(`Status: ${label}`);
  return (
    <AppText
      role="status"
      aria-label={`Status: ${label}`}
      variant="label"
      isCentered
      style={[styles.pill, { backgroundColor: background, color: foreground }]}
    >
      {label}
    </AppText>
  );
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    borderRadius: sizes.pillRadius,
    paddingHorizontal: spacing.huge,
    paddingVertical: spacing.small,
  },
});

export default StatusPill;
