import { defineMessages } from '@formatjs/intl';

import CodeEntry from '../../components/forms/CodeEntry.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import { formatPhoneNumber } from '../../i18n/phoneNumbers.js';

const MESSAGES = defineMessages({
  changed: {
    id: 'changeNumber.changed',
    defaultMessage: 'Your number is now {phoneNumber}.',
  },
});

const ConfirmNumberScreen = ({ navigation, route }) => {
  const { phoneE164 } = route.params;
  const { formatMessage } = useFormatter();
  const { changePhoneNumber, showToast } = useCommands();
  const submitCode = async code => {
    await changePhoneNumber(phoneE164, code);
    // The user can leave the screen during the request.
    if (navigation.isFocused()) {
      navigation.popTo('Settings');
    }
    showToast(MESSAGES.changed, { phoneNumber: formatPhoneNumber(phoneE164) });
  };
  return (
    <CodeEntry
      phoneE164={phoneE164}
      submitLabel={formatMessage(SETTINGS_MESSAGES.changeNumber)}
      onSubmit={submitCode}
    />
  );
};

export default ConfirmNumberScreen;
