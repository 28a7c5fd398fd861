import { defineMessages } from '@formatjs/intl';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { STATE_MESSAGES } from '../../i18n/messages/widget.js';
import { colors, sizes, spacing, stateColors } from '../../theme.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  spokenLabel: {
    id: 'statusPill.spokenLabel',
    defaultMessage: 'Status: {state}',
  },
});

const STOPPED_COLORS = { foreground: colors.text, background: colors.border };

const StatusPill = ({ state }) => {
  const { formatMessage } = useFormatter();
  const label = formatMessage(STATE_MESSAGES[state ?? 'NotMonitoring']);
  const spokenLabel = formatMessage(MESSAGES.spokenLabel, { state: label });
  const { foreground, background } = stateColors[state] ?? STOPPED_COLORS;
  useAnnouncement(spokenLabel);
  return (
    <AppText
      role="status"
      aria-label={spokenLabel}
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
