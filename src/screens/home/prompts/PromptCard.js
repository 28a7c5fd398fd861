import { defineMessages } from '@formatjs/intl';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/ui/AppText.js';
import Card from '../../../components/ui/Card.js';
import Touchable from '../../../components/ui/Touchable.js';
import { useFormatter } from '../../../hooks/ui/useFormatter.js';
import { sizes, spacing } from '../../../theme.js';

const MESSAGES = defineMessages({
  dismiss: {
    id: 'prompt.dismiss',
    defaultMessage: 'Hide this',
    description: 'Removes a card from Home for good.',
  },
});

const PromptCard = ({ title, text, onDismiss, children }) => (
  <Card title={title}>
    {text && <AppText color="secondaryText">{text}</AppText>}
    {children}
    <Touchable onPress={onDismiss} style={styles.dismissButton}>
      <AppText variant="label" color="link" isCentered>
        {useFormatter().formatMessage(MESSAGES.dismiss)}
      </AppText>
    </Touchable>
  </Card>
);

const styles = StyleSheet.create({
  dismissButton: {
    justifyContent: 'center',
    marginBottom: -spacing.small,
    marginTop: -spacing.tiny,
    minHeight: sizes.touchTarget,
  },
});

export default PromptCard;
