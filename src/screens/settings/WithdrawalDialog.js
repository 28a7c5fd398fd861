import { defineMessages } from '@formatjs/intl';

import ErasureDialog from '../../components/account/ErasureDialog.js';
import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';

const MESSAGES = defineMessages({
  title: { id: 'withdrawal.title', defaultMessage: 'Withdraw your consent?' },
  text: {
    id: 'withdrawal.text',
    defaultMessage:
      'Monitoring stops, and your contacts will receive nothing if you need help. Your contacts and your message are erased.',
  },
  confirm: { id: 'withdrawal.confirm', defaultMessage: 'Withdraw and stop' },
});

const WithdrawalDialog = ({ onClose }) => {
  const { formatMessage } = useFormatter();
  return (
    <ErasureDialog
      title={formatMessage(MESSAGES.title)}
      confirmLabel={formatMessage(MESSAGES.confirm)}
      onConfirm={useCommands().withdrawConsent}
      onClose={onClose}
    >
      <AppText color="secondaryText">{formatMessage(MESSAGES.text)}</AppText>
    </ErasureDialog>
  );
};

export default WithdrawalDialog;
