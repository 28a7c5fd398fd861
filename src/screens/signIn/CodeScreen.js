import { defineMessages } from '@formatjs/intl';

import CodeEntry from '../../components/forms/CodeEntry.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';

const MESSAGES = defineMessages({
  signIn: { id: 'code.signIn', defaultMessage: 'Sign in' },
});

const CodeScreen = ({ route }) => {
  const { phoneE164 } = route.params;
  const { formatMessage } = useFormatter();
  const { signIn } = useCommands();
  return (
    <CodeEntry
      phoneE164={phoneE164}
      submitLabel={formatMessage(MESSAGES.signIn)}
      onSubmit={code => signIn(phoneE164, code)}
    />
  );
};

export default CodeScreen;
