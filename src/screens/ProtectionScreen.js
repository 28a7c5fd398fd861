import { useEffect, useState } from 'react';

import Warning from '../components/feedback/Warning.js';
import Screen from '../components/layout/Screen.js';
import AppText from '../components/ui/AppText.js';
import Card from '../components/ui/Card.js';
import IconRow from '../components/ui/IconRow.js';
import QueryStatus from '../components/feedback/QueryStatus.js';
import { useCommands } from '../hooks/useCommands.js';
import { useProtectionChecks } from '../hooks/useProtectionChecks.js';
import { useContactsQuery } from '../hooks/useResource.js';

const describeVerdict = (problemCount, isVerified) => {
  if (problemCount > 0) {
    return {
      color: 'warning',
      children:
        problemCount === 1
          ? '1 thing needs your attention.'
          : `${problemCount} things need your attention.`,
    };
  }
  return isVerified
    ? { color: 'success', children: 'Yes. Everything is ready.' }
    : { color: 'secondaryText', children: 'Still checking…' };
};

const ProtectionScreen = () => {
  const { synchronize } = useCommands();
  const [hasSynchronized, setHasSynchronized] = useState(false);
  const contactsQuery = useContactsQuery();
  const checks = Object.values(useProtectionChecks()).flat();
  const problems = checks.filter(check => check.onFix);
  const otherChecks = checks.filter(check => !check.onFix);

  useEffect(() => {
    synchronize().then(() => setHasSynchronized(true));
  }, [synchronize]);

  return (
    <Screen title="Protection status">
      <Card title="Would it work right now?">
        <AppText
          role="status"
          variant="label"
          {...describeVerdict(
            problems.length,
            hasSynchronized &&
              contactsQuery.isSuccess &&
              !checks.some(check => check.isPending),
          )}
        />
      </Card>
      {problems.map(problem => (
        <Warning key={problem.id} {...problem} />
      ))}
      {problems.length === 0 && <QueryStatus query={contactsQuery} />}
      {otherChecks.map(({ id, text, isPending }) => (
        <IconRow
          key={id}
          icon={isPending ? 'clock' : 'check'}
          color={isPending ? 'mutedText' : 'success'}
        >
          <AppText>{text}</AppText>
        </IconRow>
      ))}
    </Screen>
  );
};

export default ProtectionScreen;
