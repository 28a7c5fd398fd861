import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText.js';
import Warning from '../../components/Warning.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useNow } from '../../hooks/useNow.js';
import {
  useConfirmedCycle,
  useHasSyncFailed,
  useLastPendingOperation,
} from '../../hooks/useStoreState.js';
import { spacing } from '../../theme.js';
import {
  describeUnsentConsequence,
  describeUnsentOperation,
} from '../../wording/operations.js';
import { describeNextSteps, formatTime } from '../../wording/times.js';

const Caption = ({ children }) => (
  <AppText variant="caption" color="secondaryText" isCentered>
    {children}
  </AppText>
);

const UnsentOperation = ({ operation }) => {
  const { synchronizeOrThrow } = useCommands();
  const consequence = describeUnsentConsequence(useConfirmedCycle(), useNow());
  const text = `${describeUnsentOperation(operation)}. ${consequence}`;
  return useHasSyncFailed() ? (
    <Warning text={text} fixLabel="Send it now" onFix={synchronizeOrThrow} />
  ) : (
    <Caption>{text}</Caption>
  );
};

/** The last check-in, and what happens next as far as the server knows. */
const CheckInSummary = ({ cycle, settings, state, now }) => {
  const operation = useLastPendingOperation();
  return (
    <View style={styles.summary}>
      <AppText isCentered>
        Last check-in: {formatTime(cycle.lastCheckInAt, now)}
      </AppText>
      {operation ? (
        <UnsentOperation operation={operation} />
      ) : (
        <Caption>
          {state === 'Alerted'
            ? 'Nothing is monitored until you check in.'
            : describeNextSteps(cycle, settings, now)}
        </Caption>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.small } });

export default CheckInSummary;
