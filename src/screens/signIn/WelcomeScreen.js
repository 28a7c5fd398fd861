import { defineMessages } from '@formatjs/intl';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PrivacyPolicyLink from '../../components/account/PrivacyPolicyLink.js';
import NumberEntry from '../../components/forms/NumberEntry.js';
import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useUserCountry } from '../../hooks/useLocale.js';
import { useCodeRequest } from '../../hooks/useSignInCode.js';
import { colors, spacing } from '../../theme.js';
import WelcomeHeader from './WelcomeHeader.js';

const MESSAGES = defineMessages({
  purpose: {
    id: 'welcome.purpose',
    defaultMessage:
      "For people who live alone. One tap says “I'm\u00a0OK”. If you miss a check-in, we text the people you choose.",
  },
  number: { id: 'welcome.number', defaultMessage: 'Your mobile number' },
  disclaimer: {
    id: 'welcome.disclaimer',
    defaultMessage:
      'Stillwell is not a medical device or a rescue service, and it does not track your location. In an emergency, call your local emergency number.',
  },
});

const WelcomeScreen = ({ navigation }) => {
  const { formatMessage } = useFormatter();
  const [restoredPhoneE164] = useState(useCodeRequest()?.phoneE164);

  useEffect(() => {
    if (restoredPhoneE164) {
      navigation.navigate('Code', { phoneE164: restoredPhoneE164 });
    }
  }, [navigation, restoredPhoneE164]);

  return (
    <NumberEntry
      label={formatMessage(MESSAGES.number)}
      defaultCountry={useUserCountry()}
      openCodeEntry={phoneE164 => navigation.navigate('Code', { phoneE164 })}
      header={
        <>
          <WelcomeHeader />
          <AppText color="secondaryText">
            {formatMessage(MESSAGES.purpose)}
          </AppText>
        </>
      }
    >
      <View style={styles.disclaimer}>
        <AppText variant="caption" color="secondaryText">
          {formatMessage(MESSAGES.disclaimer)}
        </AppText>
        <PrivacyPolicyLink />
      </View>
    </NumberEntry>
  );
};

const styles = StyleSheet.create({
  disclaimer: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    marginTop: 'auto',
    paddingTop: spacing.medium,
  },
});

export default WelcomeScreen;
