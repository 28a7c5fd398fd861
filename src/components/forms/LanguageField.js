import { defineMessages } from '@formatjs/intl';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useChosenLanguage } from '../../hooks/useLocale.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import SelectField from './SelectField.js';

const MESSAGES = defineMessages({
  label: { id: 'language.label', defaultMessage: 'Language' },
});

const OPTIONS = [null, ...Object.keys(LANGUAGES)];

/** Stores the choice at once, also while signed out or offline. */
const LanguageField = ({ hint }) => {
  const { formatMessage } = useFormatter();
  const { saveLanguage } = useCommands();
  return (
    <SelectField
      label={formatMessage(MESSAGES.label)}
      hint={hint}
      options={OPTIONS}
      formatOption={language =>
        LANGUAGES[language]?.nativeName ??
        formatMessage(SETTINGS_MESSAGES.sameAsPhone)
      }
      value={useChosenLanguage()}
      onChange={saveLanguage}
    />
  );
};

export default LanguageField;
