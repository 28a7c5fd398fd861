import { defineMessages } from '@formatjs/intl';
import { useNavigation } from '@react-navigation/native';
import { getPhoneNumberDetails } from '@stillwell/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AlertedWarning from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import SwipeToDelete from '../../components/ui/SwipeToDelete.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';
import { spacing } from '../../theme.js';

const MESSAGES = defineMessages({
  noticeStatus: {
    id: 'contact.noticeStatus',
    defaultMessage: '“You were added” text: {status}',
  },
});

const ContactCard = ({ contact, isLastContact = false }) => {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { deleteContact, resendNotice } = useCommands();
  const [isDeleting, setIsDeleting] = useState(false);
  const {
    id,
    name,
    phoneE164,
    noticeStatus,
    lastSmsStatus,
    mayNotReceiveTexts,
  } = contact;
  const hasFailed = lastSmsStatus === 'failed';
  return (
    <>
      <SwipeToDelete onSwipe={() => setIsDeleting(true)}>
        <Card tone={hasFailed ? 'warning' : 'neutral'}>
          <View>
            <AppText variant="heading">{name}</AppText>
            <AppText>{getPhoneNumberDetails(phoneE164).maskedNumber}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatter.formatMessage(MESSAGES.noticeStatus, {
                status: formatSmsStatus(noticeStatus, formatter),
              })}
            </AppText>
          </View>
          {mayNotReceiveTexts && (
            <AppText color="warning">
              This number may not receive texts.
            </AppText>
          )}
          {hasFailed && (
            <>
              <AppText color="warning">
                Our last text failed. Correct the number, or test it by sending
                the “You were added” text again.
              </AppText>
              <ActionButton
                label="Send again"
                aria-label={`Send again to ${name}`}
                action={() => resendNotice(id)}
              />
            </>
          )}
          <View style={styles.actions}>
            <Button
              variant="outline"
              label="Edit"
              aria-label={`Edit ${name}`}
              onPress={() => navigation.navigate('ContactForm', { contact })}
              style={styles.action}
            />
            <Button
              variant="dangerOutline"
              label="Delete"
              aria-label={`Delete ${name}`}
              onPress={() => setIsDeleting(true)}
              style={styles.action}
            />
          </View>
        </Card>
      </SwipeToDelete>
      {isDeleting && (
        <Dialog
          title={`Delete ${name}?`}
          text={
            isLastContact
              ? 'This is your last contact. Monitoring stops until you add another, and nobody will be texted.'
              : 'They will no longer be texted if you miss a check-in.'
          }
          confirmLabel="Delete contact"
          onConfirm={() => deleteContact(id)}
          onClose={() => setIsDeleting(false)}
        >
          <AlertedWarning />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: '2%',
    rowGap: spacing.small,
  },
  action: { flexGrow: 1, minWidth: '48.9%' },
});

export default ContactCard;
