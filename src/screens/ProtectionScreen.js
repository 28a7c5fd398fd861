import { defineMessages } from '@formatjs/intl';
import { isCheckFailed, summarizeChecks } from '@stillwell/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';

import SmsStatusRow from '../components/cycle/SmsStatusRow.js';
import WarningList from '../components/cycle/WarningList.js';
import QueryStatus from '../components/feedback/QueryStatus.js';
import Screen from '../components/layout/Screen.js';
import AppText from '../components/ui/AppText.js';
import Card from '../components/ui/Card.js';
import IconRow from '../components/ui/IconRow.js';
import { useFormatter } from '../hooks/ui/useFormatter.js';
import { useCommands } from '../hooks/useCommands.js';
import { useContactsQuery } from '../hooks/useContacts.js';
import { useProtectionChecks } from '../hooks/useProtectionChecks.js';
import { TITLE_MESSAGES } from '../i18n/messages/titles.js';

const MESSAGES = defineMessages({
  question: {
    id: 'protection.question',
    defaultMessage: 'Would it work right now?',
  },
  failed: {
    id: 'protection.failed',
    defaultMessage:
      '{count, plural, one {# thing needs your attention.} other {# things need your attention.}}',
  },
  ready: {
    id: 'protection.ready',
    defaultMessage: 'Yes. Everything is ready.',
  },
  checking: {
    id: 'protection.checking',
    defaultMessage: 'Still checking…',
  },
});

const SUMMARY_COLORS = {
  failed: 'warning',
  ready: 'success',
  checking: 'secondaryText',
};

const ICONS_BY_SEVERITY = {
  ok: { icon: CircleCheck, color: 'success' },
  pending: { icon: Clock, color: 'mutedText' },
};

const CheckRow = ({ title, text, severity, status }) => {
  const content = (
    <>
      {title && <AppText variant="label">{title}</AppText>}
      <AppText>{text}</AppText>
    </>
  );
  return status ? (
    <SmsStatusRow status={status}>{content}</SmsStatusRow>
  ) : (
    <IconRow {...ICONS_BY_SEVERITY[severity]}>{content}</IconRow>
  );
};

const ProtectionScreen = () => {
  const { formatMessage } = useFormatter();
  const { syncAccount } = useCommands();
  const [hasSynced, setHasSynced] = useState(false);
  const contactsQuery = useContactsQuery();
  const checks = useProtectionChecks();
  const failedChecks = checks.filter(isCheckFailed);
  const otherChecks = checks.filter(check => !isCheckFailed(check));
  const summaryCode = summarizeChecks(
    checks,
    hasSynced && contactsQuery.isSuccess,
  );

  useEffect(() => {
    syncAccount().then(() => setHasSynced(true));
  }, [syncAccount]);

  return (
    <Screen title={formatMessage(TITLE_MESSAGES.protection)}>
      <Card title={formatMessage(MESSAGES.question)}>
        <AppText
          role="status"
          variant="label"
          color={SUMMARY_COLORS[summaryCode]}
        >
          {formatMessage(MESSAGES[summaryCode], { count: failedChecks.length })}
        </AppText>
      </Card>
      <WarningList problems={failedChecks} />
      {failedChecks.length === 0 && <QueryStatus query={contactsQuery} />}
      {otherChecks.length > 0 && (
        <Card>
          {otherChecks.map(({ key, ...check }) => (
            <CheckRow key={key} {...check} />
          ))}
        </Card>
      )}
    </Screen>
  );
};

export default ProtectionScreen;
