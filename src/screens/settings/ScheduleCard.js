import { defineMessages } from '@formatjs/intl';
import { applySettingsChange } from '@stillwell/domain';
import Clock from 'lucide-react-native/icons/clock';

import ScheduleField from '../../components/forms/ScheduleField.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useFormSettings } from '../../hooks/useFormSettings.js';

const MESSAGES = defineMessages({
  title: { id: 'schedule.title', defaultMessage: 'Schedule' },
  appliesAtCheckIn: {
    id: 'schedule.appliesAtCheckIn',
    defaultMessage:
      'A new cycle or grace time applies from your next check-in.',
  },
  appliesAfterPause: {
    id: 'schedule.appliesAfterPause',
    defaultMessage:
      "A new cycle or grace time applies from the end of your pause. Your check-in will then be due at {deadlineTime}. If you don't check in, we will text your contacts at {alertTime}.",
  },
});

/** Renders when the values of the form `control` take effect. */
const ChangeCaption = ({ control }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const { cycle, state, now } = useCycle();
  const { deadlineAt, graceEndsAt } = applySettingsChange(
    cycle,
    useFormSettings(control),
    now,
  );
  return (
    <AppText variant="caption" color="secondaryText">
      {state === 'Paused'
        ? formatMessage(MESSAGES.appliesAfterPause, {
            deadlineTime: formatClockTime(deadlineAt, now),
            alertTime: formatClockTime(graceEndsAt, now),
          })
        : formatMessage(MESSAGES.appliesAtCheckIn)}
    </AppText>
  );
};

const ScheduleCard = ({ control }) => (
  <Card icon={Clock} title={useFormatter().formatMessage(MESSAGES.title)}>
    <ScheduleField control={control} name="cycleHours" />
    <ScheduleField control={control} name="graceHours" />
    <ScheduleField control={control} name="reminderLeadMin" />
    <ChangeCaption control={control} />
  </Card>
);

export default ScheduleCard;
