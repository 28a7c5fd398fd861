import { defineMessages } from '@formatjs/intl';

import NumberEntry from '../../components/forms/NumberEntry.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useUserCountry } from '../../hooks/useLocale.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';

const MESSAGES = defineMessages({
  introduction: {
    id: 'changeNumber.introduction',
    defaultMessage: 'We will text a code to the new number.',
  },
  label: { id: 'changeNumber.label', defaultMessage: 'Your new mobile number' },
  effect: {
    id: 'changeNumber.effect',
    defaultMessage:
      'Monitoring, your contacts and your history carry on. If your message has your old number in it, we will put in the new one.',
  },
  tellContacts: {
    id: 'changeNumber.tellContacts',
    defaultMessage:
      'We will not tell your contacts, so please give them the new number yourself.',
  },
});

const ChangeNumberScreen = ({ navigation }) => {
  const { formatMessage } = useFormatter();
  const { assertNewNumberAllowed } = useCommands();
  return (
    <NumberEntry
      title={formatMessage(SETTINGS_MESSAGES.changeNumber)}
      introduction={formatMessage(MESSAGES.introduction)}
      label={formatMessage(MESSAGES.label)}
      defaultCountry={useUserCountry()}
      assertAllowed={assertNewNumberAllowed}
      openCodeEntry={phoneE164 =>
        navigation.navigate('ConfirmNumber', { phoneE164 })
      }
    >
      <Card>
        <AppText color="secondaryText">
          {formatMessage(MESSAGES.effect)}
        </AppText>
        <AppText color="secondaryText">
          {formatMessage(MESSAGES.tellContacts)}
        </AppText>
      </Card>
    </NumberEntry>
  );
};

export default ChangeNumberScreen;
