import { defineMessages } from '@formatjs/intl';
import Moon from 'lucide-react-native/icons/moon';

import SleepHoursFields from '../../components/forms/SleepHoursFields.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';

const MESSAGES = defineMessages({
  title: { id: 'sleepHoursCard.title', defaultMessage: 'Sleep hours' },
  purpose: {
    id: 'sleepHoursCard.purpose',
    defaultMessage:
      'These help us remind you while you are awake. They do not change when we text your contacts.',
  },
});

const SleepHoursCard = ({ control }) => {
  const { formatMessage } = useFormatter();
  return (
    <Card icon={Moon} title={formatMessage(MESSAGES.title)}>
      <AppText color="secondaryText">{formatMessage(MESSAGES.purpose)}</AppText>
      <SleepHoursFields control={control} />
    </Card>
  );
};

export default SleepHoursCard;
