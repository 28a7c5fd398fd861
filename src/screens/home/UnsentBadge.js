import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { UNSENT_MESSAGES } from '../../i18n/messages/operations.js';
import { spacing } from '../../theme.js';
import ButtonBadge from './ButtonBadge.js';

const UnsentBadge = () => {
  const { formatMessage } = useFormatter();
  return (
    <ButtonBadge containerStyle={styles.badge}>
      {formatMessage(UNSENT_MESSAGES.label)}
    </ButtonBadge>
  );
};

const styles = StyleSheet.create({ badge: { bottom: spacing.small } });

export default UnsentBadge;
