import { defineMessages } from '@formatjs/intl';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { colors, sizes, spacing } from '../../theme.js';
import ActionButton from '../forms/ActionButton.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  call: {
    id: 'contactRow.call',
    defaultMessage: 'Call',
    description: "A short verb: the button beside a contact's name.",
  },
  callName: { id: 'contactRow.callName', defaultMessage: 'Call {name}' },
});

// Translucent, so that the divider suits a card of any tone.
const DIVIDER_ALPHA = '26';

/** A recipient of an alert, above `children`. With `phoneE164`, it has a Call button. */
const ContactRow = ({ name, phoneE164, children }) => {
  const { formatMessage } = useFormatter();
  const { linking } = useAdapters();
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <AppText variant="label">{name}</AppText>
        {phoneE164 && (
          <ActionButton
            variant="outline"
            icon={Phone}
            label={formatMessage(MESSAGES.call)}
            aria-label={formatMessage(MESSAGES.callName, { name })}
            action={() => linking.dialNumber(phoneE164)}
            style={styles.callButton}
          />
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    borderTopColor: colors.text + DIVIDER_ALPHA,
    borderTopWidth: 1,
    gap: spacing.small,
    paddingTop: spacing.medium,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    justifyContent: 'space-between',
  },
  callButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
});

export default ContactRow;
