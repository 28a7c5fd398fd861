import {
  INITIAL_CYCLE,
  PAUSE_DAYS_OPTIONS,
  pauseCycle,
  startCycle,
} from '@stillwell/domain';
import { useState } from 'react';

import Dialog from '../../components/feedback/Dialog.js';
import SelectField from '../../components/forms/SelectField.js';
import AppText from '../../components/ui/AppText.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useStoreState.js';
import {
  describeNextSteps,
  formatCount,
  formatTime,
} from '../../i18n/messages/times.js';

const PauseDialog = ({ onClose }) => {
  const { pauseMonitoring, setToast } = useCommands();
  const settings = useSettings();
  const now = useNow();
  const [durationDays, setDurationDays] = useState(PAUSE_DAYS_OPTIONS[0]);
  const preview = pauseCycle(
    startCycle(INITIAL_CYCLE, settings, now, now),
    settings,
    durationDays,
    now,
  );

  const confirmPause = async () => {
    await pauseMonitoring(durationDays);
    setToast({ message: 'Monitoring is paused.' });
  };
  return (
    <Dialog
      title="Pause monitoring"
      text="While paused, you get no reminders and nobody is texted. Pausing needs a connection."
      confirmLabel="Pause"
      confirmVariant="primary"
      onConfirm={confirmPause}
      onClose={onClose}
    >
      <SelectField
        label="Pause for"
        options={PAUSE_DAYS_OPTIONS}
        formatOption={days => formatCount(days, 'day')}
        value={durationDays}
        onChange={setDurationDays}
      />
      <AppText>
        Monitoring starts again at {formatTime(preview.pausedUntil, now)}.{' '}
        {describeNextSteps(preview, settings, now)}
      </AppText>
    </Dialog>
  );
};

export default PauseDialog;
