import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PauseDialog from '../../components/cycle/PauseDialog.js';
import Button from '../../components/ui/Button.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useIsCheckInUnsent } from '../../hooks/useCycle.js';
import { ACTION_MESSAGES } from '../../i18n/messages/native.js';
import { PAUSE_MESSAGES } from '../../i18n/messages/pause.js';
import { spacing } from '../../theme.js';
import ArrivalDeadlineBadge from './ArrivalDeadlineBadge.js';
import CheckInButton from './CheckInButton.js';
import UnsentBadge from './UnsentBadge.js';

// A check-in ends the pause, so the button that users press from habit is absent.
const PausedControls = ({ onCheckIn, onExtend }) => {
  const { formatMessage } = useFormatter();
  return (
    <>
      <Button
        label={formatMessage(ACTION_MESSAGES.endPauseAndCheckIn)}
        onPress={onCheckIn}
      />
      <Button
        variant="outline"
        label={formatMessage(PAUSE_MESSAGES.extend)}
        onPress={onExtend}
      />
    </>
  );
};

/** `offscreenUnsentStatus` is the `unsentStatus` of a warning that is out of view. */
const CycleControls = ({ state, canSnooze, offscreenUnsentStatus, now }) => {
  const { formatMessage } = useFormatter();
  const { submitOperation } = useCommands();
  const isCheckInUnsent = useIsCheckInUnsent();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const submitCheckIn = () => submitOperation('checkIn');
  return (
    <View style={styles.controls}>
      {state === 'Paused' ? (
        <PausedControls
          onCheckIn={submitCheckIn}
          onExtend={() => setIsDialogOpen(true)}
        />
      ) : (
        <View>
          <CheckInButton onPress={submitCheckIn} />
          {(isCheckInUnsent || offscreenUnsentStatus) && <UnsentBadge />}
          {offscreenUnsentStatus && state !== 'Alerted' && (
            <ArrivalDeadlineBadge
              unsentStatus={offscreenUnsentStatus}
              now={now}
            />
          )}
        </View>
      )}
      {canSnooze && (
        <Button
          variant="outline"
          label={formatMessage(ACTION_MESSAGES.snooze)}
          onPress={() => submitOperation('snooze')}
        />
      )}
      {isDialogOpen && <PauseDialog onClose={() => setIsDialogOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({ controls: { gap: spacing.medium } });

export default CycleControls;
