import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { describeError } from '../../i18n/messages/errors/index.js';
import { formatTime } from '../../i18n/messages/times.js';

const PauseControls = ({ openDialog }) => {
  const { resumeMonitoring } = useCommands();
  const { cycle, state, now } = useCycle();
  if (state === null || state === 'Alerted') {
    return (
      <AppText color="secondaryText">
        {describeError({ code: state ? 'checkInRequired' : 'notMonitoring' })}
      </AppText>
    );
  }
  if (state === 'Paused') {
    return (
      <>
        <AppText color="secondaryText">
          Paused until {formatTime(cycle.pausedUntil, now)}.
        </AppText>
        <ActionButton
          variant="outline"
          label="End pause"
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
