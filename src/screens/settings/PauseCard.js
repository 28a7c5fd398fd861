import { defineMessages } from '@formatjs/intl';
import CirclePause from 'lucide-react-native/icons/circle-pause';

import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { CYCLE_ERROR_MESSAGES } from '../../i18n/messages/errors/cycle.js';
import {
  formatPauseHeadline,
  formatResumeTime,
  PAUSE_MESSAGES,
} from '../../i18n/messages/pause.js';

const MESSAGES = defineMessages({
  title: {
    id: 'pauseCard.title',
    defaultMessage: 'Pause',
    description: 'A noun: the title of a card in Settings.',
  },
  introduction: {
    id: 'pauseCard.introduction',
    defaultMessage: 'Going away, or staying with someone?',
  },
  ended: {
    id: 'pauseCard.ended',
    defaultMessage: 'Monitoring is on again.',
  },
});

const RunningPauseCard = ({ pausedUntil, now, onExtend }) => {
  const { resumeMonitoring, showToast } = useCommands();
  const formatter = useFormatter();
  const endPause = async () => {
    await resumeMonitoring();
    showToast(MESSAGES.ended);
  };
  return (
    <Card
      icon={CirclePause}
      title={formatPauseHeadline(pausedUntil, formatter, now)}
    >
      <AppText color="secondaryText">
        {formatResumeTime(pausedUntil, formatter, now)}
      </AppText>
      <Button
        variant="outline"
        label={formatter.formatMessage(PAUSE_MESSAGES.extend)}
        onPress={onExtend}
      />
      <ActionButton
        variant="outline"
        label={formatter.formatMessage(COMMON_MESSAGES.endPause)}
        action={endPause}
      />
    </Card>
  );
};

const getUnavailableMessage = state => {
  if (state === null) {
    return CYCLE_ERROR_MESSAGES.notMonitoring;
  }
  return state === 'Alerted' ? CYCLE_ERROR_MESSAGES.checkInRequired : null;
};

const PauseCard = ({ openDialog }) => {
  const { formatMessage } = useFormatter();
  const { cycle, state, now } = useCycle();
  const openPauseDialog = () => openDialog('pause');
  if (state === 'Paused') {
    return (
      <RunningPauseCard
        pausedUntil={cycle.pausedUntil}
        now={now}
        onExtend={openPauseDialog}
      />
    );
  }
  const unavailableMessage = getUnavailableMessage(state);
  return (
    <Card icon={CirclePause} title={formatMessage(MESSAGES.title)}>
      <AppText color="secondaryText">
        {formatMessage(unavailableMessage ?? MESSAGES.introduction)}
      </AppText>
      {!unavailableMessage && (
        <Button
          variant="outline"
          label={formatMessage(PAUSE_MESSAGES.pause)}
          onPress={openPauseDialog}
        />
      )}
    </Card>
  );
};

export default PauseCard;
