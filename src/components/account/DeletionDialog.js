import { defineMessages } from '@formatjs/intl';
import { RETENTION_DAYS } from '@stillwell/domain';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import AppText from '../ui/AppText.js';
import ErasureDialog from './ErasureDialog.js';

const MESSAGES = defineMessages({
  title: { id: 'deletion.title', defaultMessage: 'Delete your account?' },
  effect: {
    id: 'deletion.effect',
    defaultMessage:
      'Monitoring stops now, and you are signed out on every phone. This cannot be undone.',
  },
  retention: {
    id: 'deletion.retention',
    defaultMessage:
      'We will erase your data within an hour, and from our backups within {dayCount, plural, one {# day} other {# days}}.',
  },
  confirm: { id: 'deletion.confirm', defaultMessage: 'Delete my data' },
  started: {
    id: 'deletion.started',
    defaultMessage: 'Your account is being erased.',
  },
});

const DeletionDialog = ({ onClose }) => {
  const { formatMessage } = useFormatter();
  const { deleteAccount, showToast } = useCommands();
  const confirmDeletion = async () => {
    await deleteAccount();
    showToast(MESSAGES.started);
  };
  return (
    <ErasureDialog
      title={formatMessage(MESSAGES.title)}
      confirmLabel={formatMessage(MESSAGES.confirm)}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <AppText color="secondaryText">{formatMessage(MESSAGES.effect)}</AppText>
      <AppText color="secondaryText">
        {formatMessage(MESSAGES.retention, { dayCount: RETENTION_DAYS.backup })}
      </AppText>
    </ErasureDialog>
  );
};

export default DeletionDialog;
