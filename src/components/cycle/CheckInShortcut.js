import { defineMessages } from '@formatjs/intl';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { sizes, spacing } from '../../theme.js';
import Button from '../ui/Button.js';

const OVERDUE_STATES = ['Due', 'InGrace', 'Alerted'];

const MESSAGES = defineMessages({
  label: {
    id: 'checkInShortcut.label',
    defaultMessage: 'Check in',
    description: 'A button at the top of a screen.',
  },
});

/** A reminder opens the app on whichever screen it was left, so each offers this. */
const CheckInShortcut = () => {
  const { submitOperation } = useCommands();
  const { formatMessage } = useFormatter();
  const { state } = useCycle();
  return (
    OVERDUE_STATES.includes(state) && (
      <Button
        label={formatMessage(MESSAGES.label)}
        onPress={() => submitOperation('checkIn')}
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
