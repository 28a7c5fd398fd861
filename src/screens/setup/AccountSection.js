import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SignOutButton from '../../components/account/SignOutButton.js';
import Dialog from '../../components/feedback/Dialog.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import ButtonPair from '../../components/ui/ButtonPair.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { usePhoneNumberFormatter } from '../../hooks/usePhoneNumberFormatter.js';
import { useUser } from '../../hooks/useStoreState.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import { spacing } from '../../theme.js';

const MESSAGES = defineMessages({
  continue: { id: 'setup.continue', defaultMessage: 'Continue setup' },
  signOutTitle: {
    id: 'setup.signOutTitle',
    defaultMessage: 'Sign out before you finish?',
  },
  signOutText: {
    id: 'setup.signOutText',
    defaultMessage:
      'Monitoring has not begun, so we will not alert anyone. Any contacts that you added are kept. You may have to enter the rest again.',
  },
  cancel: { id: 'setup.cancel', defaultMessage: 'Cancel setup' },
  cancelTitle: { id: 'setup.cancelTitle', defaultMessage: 'Cancel setup?' },
  cancelText: {
    id: 'setup.cancelText',
    defaultMessage:
      'This withdraws your consent and erases any contacts and message that you entered.',
  },
});

/** Shows the signed-in number, with buttons to sign out and to withdraw consent. */
const AccountSection = () => {
  const { formatMessage } = useFormatter();
  const formatPhoneNumber = usePhoneNumberFormatter();
  const { signOut, withdrawConsent } = useCommands();
  const phoneNumber = formatPhoneNumber(useUser().phoneE164);
  const [dialogName, setDialogName] = useState(null);
  const dialogProps = {
    cancelLabel: formatMessage(MESSAGES.continue),
    onClose: () => setDialogName(null),
  };
  return (
    <View style={styles.section}>
      <AppText variant="caption" color="secondaryText">
        {formatMessage(SETTINGS_MESSAGES.signedIn, { phoneNumber })}
      </AppText>
      <ButtonPair>
        <SignOutButton openDialog={() => setDialogName('signOut')} />
        <Button
          variant="outline"
          label={formatMessage(MESSAGES.cancel)}
          onPress={() => setDialogName('withdrawal')}
        />
      </ButtonPair>
      {dialogName === 'signOut' && (
        <Dialog
          title={formatMessage(MESSAGES.signOutTitle)}
          text={formatMessage(MESSAGES.signOutText)}
          confirmLabel={formatMessage(SETTINGS_MESSAGES.signOut)}
          onConfirm={signOut}
          {...dialogProps}
        />
      )}
      {dialogName === 'withdrawal' && (
        <Dialog
          title={formatMessage(MESSAGES.cancelTitle)}
          text={formatMessage(MESSAGES.cancelText)}
          confirmLabel={formatMessage(SETTINGS_MESSAGES.withdrawConsent)}
          onConfirm={withdrawConsent}
          {...dialogProps}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: 'auto', paddingTop: spacing.large },
});

export default AccountSection;
