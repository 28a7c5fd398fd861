import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { formatError } from '../../i18n/messages/errors/index.js';

const PauseControls = ({ openDialog }) => {
  const { resumeMonitoring } = useCommands();
  const formatter = useFormatter();
  const { cycle, state, now } = useCycle();
  if (state === null || state === 'Alerted') {
    return (
      <AppText color="secondaryText">
        {formatError(
          { code: state ? 'checkInRequired' : 'notMonitoring' },
          formatter,
        )}
      </AppText>
    );
  }
  if (state === 'Paused') {
    return (
      <>
        <AppText color="secondaryText">
          Paused until {formatter.formatClockTime(cycle.pausedUntil, now)}.
        </AppText>
        <ActionButton
          variant="outline"
          label={formatter.formatMessage(COMMON_MESSAGES.endPause)}
          action={resumeMonitoring}
        />
      </>
    );
  }
  return (
    <>
      <AppText color="secondaryText">
        Going away, or staying with someone?
      </AppText>
      <Button
        variant="outline"
        label="Pause monitoring"
        onPress={() => openDialog('pause')}
      />
    </>
  );
};

const PauseCard = ({ openDialog }) => (
  <Card title="Pause">
    <PauseControls openDialog={openDialog} />
  </Card>
);

export default PauseCard;
