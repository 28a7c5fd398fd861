import { defineMessages } from '@formatjs/intl';

import Timeline from '../../components/cycle/Timeline.js';
import ScheduleField from '../../components/forms/ScheduleField.js';
import SleepHoursFields from '../../components/forms/SleepHoursFields.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { TITLE_MESSAGES } from '../../i18n/messages/titles.js';
import SetupStep from './SetupStep.js';
import StepFields from './StepFields.js';

const MESSAGES = defineMessages({
  title: { id: 'setup.graceTitle', defaultMessage: 'How long should we wait?' },
  introduction: {
    id: 'setup.graceIntroduction',
    defaultMessage:
      'If you miss a check-in, you get this much extra time before we text your contacts.',
  },
  sleepIntroduction: {
    id: 'setup.sleepIntroduction',
    defaultMessage:
      'If a check-in would be due while you sleep, we will remind you before bed.',
  },
});

const GraceStep = ({ control, fieldsRef }) => {
  const { formatMessage } = useFormatter();
  return (
    <SetupStep
      title={formatMessage(MESSAGES.title)}
      introduction={formatMessage(MESSAGES.introduction)}
    >
      <StepFields ref={fieldsRef}>
        <ScheduleField control={control} name="graceHours" />
        <Card title={formatMessage(TITLE_MESSAGES.sleepHours)}>
          <AppText color="secondaryText">
            {formatMessage(MESSAGES.sleepIntroduction)}
          </AppText>
          <SleepHoursFields control={control} />
        </Card>
      </StepFields>
      <Card>
        <Timeline control={control} />
      </Card>
    </SetupStep>
  );
};

export default GraceStep;
