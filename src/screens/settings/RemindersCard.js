import { defineMessages } from '@formatjs/intl';
import { countSleepHours, getEveningHour } from '@stillwell/domain';
import Bell from 'lucide-react-native/icons/bell';

import Timeline from '../../components/cycle/Timeline.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useFormSettings } from '../../hooks/useFormSettings.js';
import { useReminderAvailability } from '../../hooks/useTimeline.js';
import Divider from './Divider.js';
import SettingSwitch from './SettingSwitch.js';

const MESSAGES = defineMessages({
  title: { id: 'remindersCard.title', defaultMessage: 'Reminders' },
  evening: {
    id: 'remindersCard.evening',
    defaultMessage: 'Bedtime reminder',
    description: 'It can come at any time of day, so do not say "evening".',
  },
  eveningHint: {
    id: 'remindersCard.eveningHint',
    defaultMessage:
      'An extra reminder at about {hour, plural, one {{time}} other {{time}}}, if your time to check in would run out while you sleep.',
    description: '{hour} selects the article of {time}.',
  },
  eveningWithoutSleepHours: {
    id: 'remindersCard.eveningWithoutSleepHours',
    defaultMessage:
      'For this reminder, choose two different times under “Sleep hours”.',
  },
  eveningUnavailable: {
    id: 'remindersCard.eveningUnavailable',
    defaultMessage:
      'This reminder cannot show on this phone. “Protection status” says how to fix that.',
  },
  sms: { id: 'remindersCard.sms', defaultMessage: 'Reminder by text' },
  smsHint: {
    id: 'remindersCard.smsHint',
    defaultMessage:
      'One text to you before we text your contacts. It comes even if notifications are off.',
  },
});

const formatEveningHint = (settings, availability, formatter) => {
  if (availability !== 'available') {
    return formatter.formatMessage(MESSAGES.eveningUnavailable);
  }
  const eveningHour = getEveningHour(settings);
  return countSleepHours(settings) === 0
    ? formatter.formatMessage(MESSAGES.eveningWithoutSleepHours)
    : formatter.formatMessage(MESSAGES.eveningHint, {
        time: formatter.formatHour(eveningHour),
        hour: formatter.getDisplayedHour(eveningHour),
      });
};

const RemindersCard = ({ control }) => {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const settings = useFormSettings(control);
  const availability = useReminderAvailability();
  // The timeline is last, so that a change of its height moves no switch.
  return (
    <Card icon={Bell} title={formatMessage(MESSAGES.title)}>
      <SettingSwitch
        name="eveningReminderEnabled"
        label={formatMessage(MESSAGES.evening)}
        hint={formatEveningHint(settings, availability, formatter)}
      />
      <SettingSwitch
        name="reminderSmsEnabled"
        label={formatMessage(MESSAGES.sms)}
        hint={formatMessage(MESSAGES.smsHint)}
      />
      <Divider />
      <Timeline control={control} />
    </Card>
  );
};

export default RemindersCard;
