import { useIsFocused } from '@react-navigation/native';
import { isSnoozeAllowed } from '@stillwell/domain';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import Warning from '../../components/feedback/Warning.js';
import Screen from '../../components/layout/Screen.js';
import Button from '../../components/ui/Button.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useIsAppActive } from '../../hooks/useStoreState.js';
import { spacing } from '../../theme.js';
import AlertSummary from './AlertSummary.js';
import CheckInButton from './CheckInButton.js';
import CheckInSummary from './CheckInSummary.js';
import Countdown from './Countdown.js';
import HomeLinks from './HomeLinks.js';
import StatusRow from './StatusRow.js';
import { useHomeProblems } from './useHomeProblems.js';

const HomeScreen = ({ navigation }) => {
  const { recordTap, synchronize } = useCommands();
  const { cycle, settings, state, now } = useCycle();
  const problems = useHomeProblems(state !== null);
  const scrollRef = useRef(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  // Home always opens on the state and the button.
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [isFocused, isAppActive]);

  // Another device may have checked in while Home stayed open.
  useEffect(() => {
    if (state === 'Due' || state === 'Alerted') {
      synchronize();
    }
  }, [state, synchronize]);

  useEffect(() => {
    if (cycle.stopReason === 'consentOutdated') {
      navigation.navigate('ConsentRenewal');
    }
  }, [cycle.stopReason, navigation]);

  return (
    <Screen scrollRef={scrollRef}>
      <View style={styles.main}>
        <StatusRow state={state} problemCount={problems.length} />
        {state && (
          <>
            <Countdown cycle={cycle} state={state} />
            <CheckInButton state={state} onPress={() => recordTap('checkIn')} />
            {isSnoozeAllowed(cycle, now) && (
              <Button
                variant="outline"
                label="Snooze 1 hour"
                onPress={() => recordTap('snooze')}
              />
            )}
            <CheckInSummary
              cycle={cycle}
              settings={settings}
              state={state}
              now={now}
            />
          </>
        )}
        {problems.map(problem => (
          <Warning key={problem.id} {...problem} />
        ))}
        {(state === 'Alerted' || cycle.lastAlertAt !== null) && (
          <AlertSummary cycle={cycle} state={state} now={now} />
        )}
      </View>
      <HomeLinks />
    </Screen>
  );
};

const styles = StyleSheet.create({ main: { flexGrow: 1, gap: spacing.large } });

export default HomeScreen;
