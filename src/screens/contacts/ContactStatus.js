import { defineMessages } from '@formatjs/intl';
import { getContactFailure, isNoticeDelayed } from '@stillwell/domain';

import SmsStatusRow from '../../components/cycle/SmsStatusRow.js';
import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useNow } from '../../hooks/useNow.js';
import { FORM_MESSAGES } from '../../i18n/messages/forms.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';

const MESSAGES = defineMessages({
  noticeStatus: {
    id: 'contact.noticeStatus',
    defaultMessage: '“You were added” text: {status}',
  },
  noticeDelayed: {
    id: 'contact.noticeDelayed',
    defaultMessage:
      'The “You were added” text has to wait until {time}. An alert would not wait.',
  },
  resend: { id: 'contact.resend', defaultMessage: 'Send again' },
  resendTo: { id: 'contact.resendTo', defaultMessage: 'Send again to {name}' },
});

const FAILURE_MESSAGES = defineMessages({
  retrying: {
    id: 'contact.failure.retrying',
    defaultMessage:
      'Our last text failed because of a problem on our side. We will keep trying.',
  },
  queued: {
    id: 'contact.failure.queued',
    defaultMessage: 'Our last text failed. A new one has not gone out yet.',
  },
  failed: {
    id: 'contact.failure.failed',
    defaultMessage:
      'Our last text failed. Correct the number, or test it by sending the “You were added” text again.',
  },
});

const formatNoticeStatus = (contact, formatter, now) =>
  isNoticeDelayed(contact, now)
    ? formatter.formatMessage(MESSAGES.noticeDelayed, {
        time: formatter.formatClockTime(
          Date.parse(contact.noticeDelayedUntil),
          now,
        ),
      })
    : formatter.formatMessage(MESSAGES.noticeStatus, {
        status: formatSmsStatus(contact.noticeStatus, formatter),
      });

/** Shows whether SMS reach `contact`, with the action for a failed one. */
const ContactStatus = ({ contact }) => {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { resendNotice } = useCommands();
  const { id, name, mayNotReceiveTexts, numberConfirmed } = contact;
  const failure = getContactFailure(contact);
  return (
    <>
      <SmsStatusRow status={contact.noticeStatus}>
        <AppText variant="caption" color="secondaryText">
          {formatNoticeStatus(contact, formatter, useNow())}
        </AppText>
      </SmsStatusRow>
      {mayNotReceiveTexts && (
        <AppText
          variant="caption"
          color={numberConfirmed ? 'secondaryText' : 'warning'}
        >
          {formatMessage(FORM_MESSAGES.mayNotReceiveTexts)}
        </AppText>
      )}
      {failure && (
        <AppText color="warning">
          {formatMessage(FAILURE_MESSAGES[failure])}
        </AppText>
      )}
      {failure === 'failed' && (
        <ActionButton
          label={formatMessage(MESSAGES.resend)}
          aria-label={formatMessage(MESSAGES.resendTo, { name })}
          action={() => resendNotice(id)}
        />
      )}
    </>
  );
};

export default ContactStatus;
