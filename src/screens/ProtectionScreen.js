import { defineMessages } from '@formatjs/intl';
import { isCheckFailed } from '@stillwell/domain';
import { useEffect, useState } from 'react';

import QueryStatus from '../components/feedback/QueryStatus.js';
import Warning from '../components/feedback/Warning.js';
import Screen from '../components/layout/Screen.js';
import AppText from '../components/ui/AppText.js';
import Card from '../components/ui/Card.js';
import IconRow from '../components/ui/IconRow.js';
import { useFormatter } from '../hooks/ui/useFormatter.js';
import { useCommands } from '../hooks/useCommands.js';
import { useContactsQuery } from '../hooks/useContacts.js';
import { useProtectionChecks } from '../hooks/useProtectionChecks.js';

const MESSAGES = defineMessages({
  title: {
    id: 'protection.title',
    defaultMessage: 'Protection status',
  },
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
  ok: { icon: 'check', color: 'success' },
  pending: { icon: 'clock', color: 'mutedText' },
};

const getSummaryCode = (checks, isDataCurrent) => {
  if (checks.some(isCheckFailed)) {
    return 'failed';
  }
  const isReady =
    isDataCurrent && checks.every(({ severity }) => severity === 'ok');
  return isReady ? 'ready' : 'checking';
};

const ProtectionScreen = () => {
  const { formatMessage } = useFormatter();
  const { syncAccount } = useCommands();
  const [hasSynced, setHasSynced] = useState(false);
  const contactsQuery = useContactsQuery();
  const checks = useProtectionChecks();
  const failedChecks = checks.filter(isCheckFailed);
  const summaryCode = getSummaryCode(
    checks,
    hasSynced && contactsQuery.isSuccess,
  );

  useEffect(() => {
    syncAccount().then(() => setHasSynced(true));
  }, [syncAccount]);

  return (
    <Screen title={formatMessage(MESSAGES.title)}>
      <Card title={formatMessage(MESSAGES.question)}>
        <AppText
          role="status"
          variant="label"
          color={SUMMARY_COLORS[summaryCode]}
        >
          {formatMessage(MESSAGES[summaryCode], { count: failedChecks.length })}
        </AppText>
      </Card>
      {failedChecks.map(({ key, ...check }) => (
        <Warning key={key} {...check} />
      ))}
      {failedChecks.length === 0 && <QueryStatus query={contactsQuery} />}
      {checks
        .filter(check => !isCheckFailed(check))
        .map(({ key, title, text, severity }) => (
          <IconRow key={key} {...ICONS_BY_SEVERITY[severity]}>
            {title && <AppText variant="label">{title}</AppText>}
            <AppText>{text}</AppText>
          </IconRow>
        ))}
    </Screen>
  );
};

export default ProtectionScreen;
