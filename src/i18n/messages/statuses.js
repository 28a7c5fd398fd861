import { defineMessages } from '@formatjs/intl';

const MESSAGES = defineMessages({
  label: {
    id: 'smsStatus.label',
    defaultMessage:
      '{status, select, queued {still sending} sent {sent, arrival not confirmed} delivered {delivered} failed {did not get through} other {status not known}}',
    description:
      'The value of {status} in other messages, where it follows a colon. "Sent" means only that the text left us.',
  },
});

export const formatSmsStatus = (status, { formatMessage }) =>
  formatMessage(MESSAGES.label, { status });
