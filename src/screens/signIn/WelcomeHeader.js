import { defineMessages } from '@formatjs/intl';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import LanguageField from '../../components/forms/LanguageField.js';
import AppText from '../../components/ui/AppText.js';
import Icon from '../../components/ui/Icon.js';
import Logo from '../../components/ui/Logo.js';
import Touchable from '../../components/ui/Touchable.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { sizes, spacing } from '../../theme.js';

const PRODUCT_NAME = 'Stillwell';
// In a lower window, the logo would push the disclaimer out of view.
const MIN_WINDOW_HEIGHT_FOR_LOGO = 800;

const MESSAGES = defineMessages({
  language: {
    id: 'welcome.language',
    defaultMessage: 'Language: {languageName}',
  },
});

/** The logo, the product's name, and a button that expands the language picker. */
const WelcomeHeader = () => {
  const { formatMessage, language } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasLogo = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_LOGO;
  const languageName = LANGUAGES[language].nativeName;
  const title = <AppText variant="title">{PRODUCT_NAME}</AppText>;
  return (
    <>
      <View style={styles.row}>
        {hasLogo ? <Logo /> : title}
        <Touchable
          aria-label={formatMessage(MESSAGES.language, { languageName })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.language}
        >
          <Icon icon={Globe} color="link" />
          <AppText variant="label" color="link" style={styles.languageName}>
            {languageName}
          </AppText>
        </Touchable>
      </View>
      {isExpanded && <LanguageField />}
      {hasLogo && title}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing.large,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  language: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing.small,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  languageName: { flexShrink: 1 },
});

export default WelcomeHeader;
