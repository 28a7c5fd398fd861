import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useSyncStatus } from '../../hooks/useStoreState.js';
import { describeUnsentStatus } from '../../i18n/messages/operations.js';
import { describeNextSteps, formatTime } from '../../i18n/messages/times.js';
import { spacing } from '../../theme.js';

const describeOutlook = ({ cycle, settings, state, now }, syncStatus) => {
  if (syncStatus.pendingOperation) {
    // After a failure, a warning says this.
    return syncStatus.hasFailed ? null : describeUnsentStatus(syncStatus, now);
  }
  return state === 'Alerted'
    ? 'Nothing is monitored until you check in.'
    : describeNextSteps(cycle, settings, now);
};

/** The last check-in, and what happens next as far as the server knows. */
const CheckInSummary = props => {
  const outlook = describeOutlook(props, useSyncStatus());
  return (
    <View style={styles.summary}>
      <AppText isCentered>
        Last check-in: {formatTime(props.cycle.lastCheckInAt, props.now)}
      </AppText>
      {outlook && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {outlook}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.small } });

export default CheckInSummary;
