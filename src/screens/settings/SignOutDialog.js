import { defineMessages } from '@formatjs/intl';
import { RETENTION_DAYS } from '@stillwell/domain';

import AlertedWarning from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useConfirmedCycle } from '../../hooks/useCycle.js';
import { PAUSE_MESSAGES } from '../../i18n/messages/pause.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';

const MESSAGES = defineMessages({
  title: { id: 'signOut.title', defaultMessage: 'Sign out?' },
  dormancy: {
    id: 'signOut.dormancy',
    defaultMessage:
      'To keep your contacts and your message, sign in again within {dayCount, plural, one {# day} other {# days}}.',
  },
  stop: { id: 'signOut.stop', defaultMessage: 'Stop monitoring' },
});

const EFFECT_MESSAGES = defineMessages({
  running: {
    id: 'signOut.running',
    defaultMessage:
      'Monitoring continues, but this phone will show no reminders. Unless you sign in and check in, we will text your contacts at {alertTime}.',
  },
  paused: {
    id: 'signOut.paused',
    defaultMessage:
      'Monitoring is paused until {resumeTime}. Then it will start again, but this phone will show no reminders. Unless you sign in and check in, we will text your contacts at {alertTime}.',
  },
  alerted: {
    id: 'signOut.alerted',
    defaultMessage: 'Nothing is monitored until you sign in and check in.',
  },
  stopped: {
    id: 'signOut.stopped',
    defaultMessage:
      'Monitoring is off, so we will not text anyone if you need help.',
  },
});

const EFFECTS_BY_STATE = {
  Active: 'running',
  Due: 'running',
  InGrace: 'running',
  Paused: 'paused',
  Alerted: 'alerted',
};

const SignOutDialog = ({ openDialog, onClose }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const { signOut } = useCommands();
  const { cycle, state, now } = useConfirmedCycle();
  const effect = state ? EFFECTS_BY_STATE[state] : 'stopped';
  const formatTime = time => time && formatClockTime(time, now);
  return (
    <Dialog
      title={formatMessage(MESSAGES.title)}
      text={formatMessage(EFFECT_MESSAGES[effect], {
        resumeTime: formatTime(cycle.pausedUntil),
        alertTime: formatTime(cycle.graceEndsAt),
      })}
      confirmLabel={formatMessage(SETTINGS_MESSAGES.signOut)}
      onConfirm={signOut}
      onClose={onClose}
    >
      <AlertedWarning />
      {effect === 'running' && (
        <Button
          variant="outline"
          label={formatMessage(PAUSE_MESSAGES.pause)}
          onPress={() => openDialog('pause')}
        />
      )}
      {effect !== 'stopped' && (
        <Button
          variant="outline"
          label={formatMessage(MESSAGES.stop)}
          onPress={() => openDialog('withdrawal')}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        {formatMessage(MESSAGES.dormancy, {
          dayCount: RETENTION_DAYS.dormantAccount,
        })}
      </AppText>
    </Dialog>
  );
};

export default SignOutDialog;
