import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { sizes } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

/** Underlined text for an asynchronous `action`, with its error toast. */
const ActionLink = ({ label, action, role = 'link' }) => {
  const { run, isRunning } = useAsyncAction(action);
  return (
    <Touchable
      role={role}
      aria-busy={isRunning}
      onPress={run}
      style={styles.link}
    >
      <AppText variant="label" color="link" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});

export default ActionLink;
