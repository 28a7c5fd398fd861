import { defineMessages } from '@formatjs/intl';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

import TestSmsButton from '../../components/account/TestSmsButton.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import Divider from './Divider.js';
import SettingSwitch from './SettingSwitch.js';

const MESSAGES = defineMessages({
  title: { id: 'alertsCard.title', defaultMessage: 'Alerts' },
  recovery: { id: 'alertsCard.recovery', defaultMessage: '“All is well” text' },
  recoveryHint: {
    id: 'alertsCard.recoveryHint',
    defaultMessage:
      'After an alert, your next check-in tells your contacts that you are OK.',
  },
});

const AlertsCard = () => {
  const { formatMessage } = useFormatter();
  return (
    <Card icon={MessageSquareText} title={formatMessage(MESSAGES.title)}>
      <SettingSwitch
        name="recoverySmsEnabled"
        label={formatMessage(MESSAGES.recovery)}
        hint={formatMessage(MESSAGES.recoveryHint)}
      />
      <Divider />
      <AppText color="secondaryText">
        {formatMessage(SETTINGS_MESSAGES.testSmsHint)}
      </AppText>
      <TestSmsButton />
    </Card>
  );
};

export default AlertsCard;
