import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';

import DeletionDialog from '../../components/account/DeletionDialog.js';
import OtherDevicesDialog from '../../components/account/OtherDevicesDialog.js';
import PauseDialog from '../../components/cycle/PauseDialog.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import UnsavedChangesGuard from '../../components/forms/UnsavedChangesGuard.js';
import Screen from '../../components/layout/Screen.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import SettingsCards from './SettingsCards.js';
import SignOutDialog from './SignOutDialog.js';
import { useScheduleForm } from './useScheduleForm.js';
import WithdrawalDialog from './WithdrawalDialog.js';

const MESSAGES = defineMessages({
  save: { id: 'schedule.save', defaultMessage: 'Save schedule' },
});

const DIALOGS = {
  pause: PauseDialog,
  withdrawal: WithdrawalDialog,
  deletion: DeletionDialog,
  signOut: SignOutDialog,
  otherDevices: OtherDevicesDialog,
};

const SettingsScreen = () => {
  const { formatMessage } = useFormatter();
  const { form, submission } = useScheduleForm();
  const [dialogName, setDialogName] = useState(null);
  const ActiveDialog = DIALOGS[dialogName];
  const footer = form.formState.isDirty && (
    <SubmitButton
      label={formatMessage(MESSAGES.save)}
      submission={submission}
    />
  );
  return (
    <Screen title={formatMessage(SETTINGS_MESSAGES.title)} footer={footer}>
      <SettingsCards control={form.control} openDialog={setDialogName} />
      <UnsavedChangesGuard control={form.control} />
      {ActiveDialog && (
        <ActiveDialog
          openDialog={setDialogName}
          onClose={() => setDialogName(null)}
        />
      )}
    </Screen>
  );
};

export default SettingsScreen;
