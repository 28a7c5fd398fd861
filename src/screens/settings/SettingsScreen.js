import { useState } from 'react';

import Screen from '../../components/layout/Screen.js';
import AccountCard from './AccountCard.js';
import DeletionDialog from './DeletionDialog.js';
import OptionsCard from './OptionsCard.js';
import PauseCard from './PauseCard.js';
import PauseDialog from './PauseDialog.js';
import PrivacyCard from './PrivacyCard.js';
import ScheduleCard from './ScheduleCard.js';
import SignOutDialog from './SignOutDialog.js';
import TestSmsCard from './TestSmsCard.js';
import WithdrawalDialog from './WithdrawalDialog.js';

const DIALOGS = {
  pause: PauseDialog,
  withdrawal: WithdrawalDialog,
  deletion: DeletionDialog,
  signOut: SignOutDialog,
};

const SettingsScreen = () => {
  const [dialogName, openDialog] = useState(null);
  const OpenDialog = DIALOGS[dialogName];
  return (
    <Screen title="Settings">
      <ScheduleCard />
      <OptionsCard />
      <PauseCard openDialog={openDialog} />
      <TestSmsCard />
      <PrivacyCard openDialog={openDialog} />
      <AccountCard openDialog={openDialog} />
      {OpenDialog && (
        <OpenDialog openDialog={openDialog} onClose={() => openDialog(null)} />
      )}
    </Screen>
  );
};

export default SettingsScreen;
