import { defineMessages } from '@formatjs/intl';
import { listPauseDaysOptions } from '@stillwell/domain';
import { useState } from 'react';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { usePausePreview } from '../../hooks/usePausePreview.js';
import { PAUSE_MESSAGES } from '../../i18n/messages/pause.js';
import { formatDuration } from '../../i18n/messages/times.js';
import Dialog from '../feedback/Dialog.js';
import SelectField from '../forms/SelectField.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  duration: {
    id: 'pauseDialog.duration',
    defaultMessage: 'Pause for',
    description: 'The label of a choice from "1 day" to "7 days".',
  },
  startText: {
    id: 'pauseDialog.startText',
    defaultMessage:
      'While paused, you do not need to check in, and we will not text your contacts. You can extend the pause later. Pausing needs a connection.',
  },
  extendText: {
    id: 'pauseDialog.extendText',
    defaultMessage:
      'The days are counted from now. You can extend the pause again later. This needs a connection.',
  },
  confirmStart: {
    id: 'pauseDialog.confirmStart',
    defaultMessage: 'Pause',
    description: 'A verb: the button that starts a pause.',
  },
  confirmExtension: {
    id: 'pauseDialog.confirmExtension',
    defaultMessage: 'Extend',
    description: 'The button that extends a pause.',
  },
  started: {
    id: 'pauseDialog.started',
    defaultMessage: 'Monitoring is paused.',
  },
  extended: {
    id: 'pauseDialog.extended',
    defaultMessage: 'Your pause is extended.',
  },
});

const START_MESSAGES = {
  title: PAUSE_MESSAGES.pause,
  text: MESSAGES.startText,
  confirm: MESSAGES.confirmStart,
  success: MESSAGES.started,
};
const EXTENSION_MESSAGES = {
  title: PAUSE_MESSAGES.extend,
  text: MESSAGES.extendText,
  confirm: MESSAGES.confirmExtension,
  success: MESSAGES.extended,
};

/** Starts a pause or, in state Paused, extends it. */
const PauseDialog = ({ onClose }) => {
  const { pauseMonitoring, showToast } = useCommands();
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  // The cycle changes before the dialog closes, which must not relabel it.
  const [initialView] = useState(useCycle());
  const messages =
    initialView.state === 'Paused' ? EXTENSION_MESSAGES : START_MESSAGES;
  const options = listPauseDaysOptions(initialView.cycle, initialView.now);
  const [durationDays, setDurationDays] = useState(options[0]);
  const { resumeText, nextEventText } = usePausePreview(durationDays);

  const confirmPause = async () => {
    await pauseMonitoring(durationDays);
    showToast(messages.success);
  };
  return (
    <Dialog
      title={formatMessage(messages.title)}
      confirmLabel={formatMessage(messages.confirm)}
      confirmVariant="primary"
      onConfirm={confirmPause}
      onClose={onClose}
    >
      <SelectField
        label={formatMessage(MESSAGES.duration)}
        options={options}
        formatOption={days => formatDuration(days, 'day', formatter)}
        value={durationDays}
        onChange={setDurationDays}
      />
      <AppText variant="label">{resumeText}</AppText>
      <AppText variant="caption" color="secondaryText">
        {nextEventText}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {formatMessage(messages.text)}
      </AppText>
    </Dialog>
  );
};

export default PauseDialog;
