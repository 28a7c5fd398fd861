import { useIsFocused } from '@react-navigation/native';
import { isCheckUrgent } from '@stillwell/domain';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Warning from '../../components/feedback/Warning.js';
import ActionButton from '../../components/forms/ActionButton.js';
import Screen from '../../components/layout/Screen.js';
import Button from '../../components/ui/Button.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useConfirmedCycle, useCycle } from '../../hooks/useCycle.js';
import { useProtectionChecks } from '../../hooks/useProtectionChecks.js';
import { useIsAppActive } from '../../hooks/useStoreState.js';
import { ACTION_MESSAGES } from '../../i18n/messages/native.js';
import { spacing } from '../../theme.js';
import AlertSummary from './AlertSummary.js';
import CheckInButton from './CheckInButton.js';
import CheckInSummary from './CheckInSummary.js';
import Countdown from './Countdown.js';
import HomeLinks from './HomeLinks.js';
import StatusRow from './StatusRow.js';

const HomeScreen = ({ navigation }) => {
  const { submitOperation, syncAccount } = useCommands();
  const { formatMessage } = useFormatter();
  const { cycle, state, canSnooze, now } = useCycle();
  const confirmedState = useConfirmedCycle().state;
  const problems = useProtectionChecks().filter(isCheckUrgent);
  // Shown above the button, so that the alert time is in view on any screen.
  const unsentProblem = problems.find(({ code }) => code === 'operationUnsent');
  const scrollRef = useRef(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  // Home always opens on the state and the button.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [isFocused, isAppActive]);

  // Another device may have checked in while Home stayed open.
  useEffect(() => {
    if (isAppActive && ['Due', 'Alerted'].includes(confirmedState)) {
      syncAccount();
    }
  }, [confirmedState, isAppActive, syncAccount]);

  useEffect(() => {
    if (cycle.stopReason === 'consentOutdated') {
      navigation.navigate('ConsentRenewal');
    }
  }, [cycle.stopReason, navigation]);

  return (
    <Screen scrollRef={scrollRef}>
      <View style={styles.main}>
        <StatusRow state={state} problems={problems} />
        {unsentProblem && (
          <Warning title={unsentProblem.title} text={unsentProblem.text} />
        )}
        {state && (
          <>
            <Countdown cycle={cycle} state={state} />
            <CheckInButton
              state={state}
              onPress={() => submitOperation('checkIn')}
            />
            {canSnooze && (
              <Button
                variant="outline"
                label={formatMessage(ACTION_MESSAGES.snooze)}
                onPress={() => submitOperation('snooze')}
              />
            )}
            <CheckInSummary cycle={cycle} now={now} />
          </>
        )}
        {unsentProblem && (
          <ActionButton
            variant="outline"
            label={unsentProblem.fixLabel}
            action={unsentProblem.onFix}
          />
        )}
        {problems
          .filter(problem => problem !== unsentProblem)
          .map(({ key, ...problem }) => (
            <Warning key={key} {...problem} />
          ))}
        <AlertSummary />
      </View>
      <HomeLinks />
    </Screen>
  );
};

const styles = StyleSheet.create({ main: { flexGrow: 1, gap: spacing.large } });

export default HomeScreen;
