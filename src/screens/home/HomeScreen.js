import { isSnoozeAllowed } from '@stillwell/domain';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import StatusPill from '../../components/StatusPill.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { spacing } from '../../theme.js';
import AlertSummary from './AlertSummary.js';
import CheckInButton from './CheckInButton.js';
import CheckInSummary from './CheckInSummary.js';
import Countdown from './Countdown.js';
import HomeLinks from './HomeLinks.js';
import HomeWarning from './HomeWarning.js';

const HomeScreen = ({ navigation }) => {
  const { recordTap } = useCommands();
  const { cycle, settings, state, now } = useCycle();

  useEffect(() => {
    if (cycle.stopReason === 'consentOutdated') {
      navigation.navigate('ConsentRenewal');
    }
  }, [cycle.stopReason, navigation]);

  return (
    <Screen>
      <View style={styles.main}>
        <StatusPill state={state} />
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
        <HomeWarning isMonitoring={state !== null} />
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
