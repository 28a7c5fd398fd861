import { StyleSheet } from 'react-native';

import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { sizes, spacing } from '../../theme.js';
import Button from '../ui/Button.js';

const OVERDUE_STATES = ['Due', 'InGrace', 'Alerted'];

/** A reminder opens the app on whichever screen it was left, so each offers this. */
const CheckInShortcut = () => {
  const { recordTap } = useCommands();
  const { state } = useCycle();
  return (
    OVERDUE_STATES.includes(state) && (
      <Button
        label="Check in"
        onPress={() => recordTap('checkIn')}
        style={styles.button}
      />
    )
  );
};

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    marginVertical: spacing.tiny,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
  },
});

export default CheckInShortcut;
