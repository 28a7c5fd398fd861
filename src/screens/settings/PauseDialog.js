import { defineMessages } from '@formatjs/intl';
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
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCyclePreview } from '../../hooks/useCycle.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useStoreState.js';
import { formatDuration } from '../../i18n/messages/times.js';

const MESSAGES = defineMessages({
  started: {
    id: 'pause.started',
    defaultMessage: 'Monitoring is paused.',
  },
  endPreview: {
    id: 'pause.endPreview',
    defaultMessage: 'Monitoring will start again at {time}.',
  },
});

const PauseDialog = ({ onClose }) => {
  const { pauseMonitoring, showToast } = useCommands();
  const formatter = useFormatter();
  const settings = useSettings();
  const now = useNow();
  const [durationDays, setDurationDays] = useState(PAUSE_DAYS_OPTIONS[0]);
  const preview = pauseCycle(
    startCycle(INITIAL_CYCLE, settings, now, now),
    settings,
    durationDays,
    now,
  );
  const { outlookText } = useCyclePreview(preview, settings, now);

  const confirmPause = async () => {
    await pauseMonitoring(durationDays);
    showToast(MESSAGES.started);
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
        formatOption={days => formatDuration(days, 'day', formatter)}
        value={durationDays}
        onChange={setDurationDays}
      />
      <AppText>
        {formatter.formatMessage(MESSAGES.endPreview, {
          time: formatter.formatClockTime(preview.pausedUntil, now),
        })}
      </AppText>
      <AppText>{outlookText}</AppText>
    </Dialog>
  );
};

export default PauseDialog;
