import ActionButton from '../../components/ActionButton.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { describeError } from '../../wording/errors.js';
import { formatTime } from '../../wording/times.js';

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
