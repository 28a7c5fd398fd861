import { defineMessages } from '@formatjs/intl';
import Globe from 'lucide-react-native/icons/globe';

import LanguageField from '../../components/forms/LanguageField.js';
import SelectField from '../../components/forms/SelectField.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useWidgetTheme } from '../../hooks/useStoreState.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';

const MESSAGES = defineMessages({
  title: { id: 'preferences.title', defaultMessage: 'Language and widget' },
  languageHint: {
    id: 'preferences.languageHint',
    defaultMessage:
      'Our texts to you and your contacts use it too. Your own message stays as it is.',
    description: 'Below the language picker.',
  },
  widgetTheme: {
    id: 'preferences.widgetTheme',
    defaultMessage: 'Widget theme',
  },
  light: { id: 'preferences.light', defaultMessage: 'Light' },
  dark: { id: 'preferences.dark', defaultMessage: 'Dark' },
});

const MESSAGES_BY_THEME = {
  system: SETTINGS_MESSAGES.sameAsPhone,
  light: MESSAGES.light,
  dark: MESSAGES.dark,
};

const PreferencesCard = () => {
  const { formatMessage } = useFormatter();
  const { saveWidgetTheme } = useCommands();
  const widgetTheme = useWidgetTheme();
  return (
    <Card icon={Globe} title={formatMessage(MESSAGES.title)}>
      <LanguageField hint={formatMessage(MESSAGES.languageHint)} />
      <SelectField
        label={formatMessage(MESSAGES.widgetTheme)}
        options={Object.keys(MESSAGES_BY_THEME)}
        formatOption={theme => formatMessage(MESSAGES_BY_THEME[theme])}
        value={widgetTheme}
        onChange={saveWidgetTheme}
      />
    </Card>
  );
};

export default PreferencesCard;
