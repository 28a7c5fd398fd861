import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useOutlookText } from '../../hooks/useCycle.js';
import { spacing } from '../../theme.js';

const MESSAGES = defineMessages({
  lastCheckIn: {
    id: 'home.lastCheckIn',
    defaultMessage: 'Last check-in: {time}',
  },
});

/** The last check-in, and what happens next as far as the server knows. */
const CheckInSummary = ({ cycle, now }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const outlookText = useOutlookText();
  return (
    <View style={styles.summary}>
      <AppText isCentered>
        {formatMessage(MESSAGES.lastCheckIn, {
          time: formatClockTime(cycle.lastCheckInAt, now),
        })}
      </AppText>
      {outlookText && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {outlookText}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.small } });

export default CheckInSummary;
