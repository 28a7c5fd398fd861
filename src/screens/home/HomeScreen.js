import { useIsFocused } from '@react-navigation/native';
import {
  isCheckUrgent,
  isSyncProblem,
  SNOOZE_DEBOUNCE_MS,
} from '@stillwell/domain';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import WarningList from '../../components/cycle/WarningList.js';
import Screen from '../../components/layout/Screen.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useConfirmedCycle, useCycle } from '../../hooks/useCycle.js';
import { useProtectionChecks } from '../../hooks/useProtectionChecks.js';
import { useActivatedAt, useIsAppActive } from '../../hooks/useStoreState.js';
import { spacing } from '../../theme.js';
import AlertSummary from './AlertSummary.js';
import CheckInSummary from './CheckInSummary.js';
import Countdown from './Countdown.js';
import CycleControls from './CycleControls.js';
import HomeLinks from './HomeLinks.js';
import Prompt from './prompts/Prompt.js';
import StatusRow from './StatusRow.js';
import { useCheckInButtonBounds } from './useCheckInButtonBounds.js';
import { useExceedsViewport } from './useExceedsViewport.js';

const scrollToTop = scrollRef =>
  scrollRef.current.scrollTo({ y: 0, animated: false });

const HomeScreen = ({ navigation }) => {
  const { syncAccount } = useCommands();
  const { cycle, state, canSnooze, now } = useCycle();
  const confirmedState = useConfirmedCycle().state;
  const problems = useProtectionChecks().filter(isCheckUrgent);
  // These come right below the buttons. Counting them in StatusRow could wrap
  // that row, and so move the button that the user has just pressed.
  const syncProblems = problems.filter(isSyncProblem);
  const otherProblems = problems.filter(problem => !isSyncProblem(problem));
  const unsentCheck = problems.find(({ code }) => code === 'operationUnsent');
  const [buttonBounds, measureHeader] = useCheckInButtonBounds(state);
  const [isWarningOffscreen, measureTopSection] = useExceedsViewport();
  const offscreenUnsentStatus = isWarningOffscreen
    ? unsentCheck?.unsentStatus
    : null;
  const offscreenUnsentKind = offscreenUnsentStatus?.kind;
  const scrollRef = useRef(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const activatedAt = useActivatedAt();
  const isAlerted = confirmedState === 'Alerted';

  // Home always opens on the state and the button.
  useEffect(() => {
    scrollToTop(scrollRef);
  }, [isFocused, activatedAt]);

  // Scrolls to the button's badges. The delay keeps a double tap on one button.
  useEffect(() => {
    if (offscreenUnsentKind) {
      const timer = setTimeout(scrollToTop, SNOOZE_DEBOUNCE_MS, scrollRef);
      return () => clearTimeout(timer);
    }
  }, [offscreenUnsentKind]);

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
    <Screen scrollRef={scrollRef} reservedBounds={buttonBounds}>
      <View style={styles.main}>
        <View onLayout={measureTopSection} style={styles.topSection}>
          <View>
            <View onLayout={measureHeader} style={styles.header}>
              <StatusRow state={state} problems={otherProblems} />
              {state && <Countdown cycle={cycle} state={state} now={now} />}
            </View>
            {state && (
              <CycleControls
                state={state}
                canSnooze={canSnooze}
                offscreenUnsentStatus={offscreenUnsentStatus}
                now={now}
              />
            )}
          </View>
          <WarningList problems={syncProblems} />
        </View>
        {state && <CheckInSummary />}
        {isAlerted && <AlertSummary />}
        <WarningList problems={otherProblems} />
        {!isAlerted && <AlertSummary />}
        <Prompt />
      </View>
      <HomeLinks />
    </Screen>
  );
};

const styles = StyleSheet.create({
  main: { flexGrow: 1, gap: spacing.large },
  topSection: { gap: spacing.large },
  header: { gap: spacing.tiny, paddingBottom: spacing.tiny },
});

export default HomeScreen;
