import { parsePhoneInput } from '@stillwell/domain';
import { useForm } from 'react-hook-form';

import PhoneField from '../../components/forms/PhoneField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Screen from '../../components/layout/Screen.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import Logo from '../../components/ui/Logo.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useDeviceCountry } from '../../hooks/useLocale.js';

const WelcomeScreen = ({ navigation }) => {
  const { requestSignInCode } = useCommands();
  const form = useForm({
    defaultValues: { country: useDeviceCountry(), phoneE164: '' },
  });
  const submission = useFormSubmit(form, async values => {
    const phoneE164 = parsePhoneInput(values.phoneE164, values.country);
    await requestSignInCode(phoneE164);
    navigation.navigate('Code', { phoneE164 });
  });
  return (
    <Screen
      footer={<SubmitButton label="Text me a code" submission={submission} />}
    >
      <Logo />
      <AppText variant="title" isCentered>
        Stillwell
      </AppText>
      <AppText color="secondaryText" isCentered>
        For people who live alone. One tap says “I'm&nbsp;OK”. If you miss a
        check-in, we text the people you choose.
      </AppText>
      <Card>
        <PhoneField
          control={form.control}
          label="Your mobile number"
          autoComplete="tel"
          onSubmitEditing={submission.run}
        />
      </Card>
      <AppText variant="caption" color="secondaryText" isCentered>
        Stillwell is not a medical device or a rescue service, and it does not
        track your location. In an emergency, call your local emergency number.
      </AppText>
    </Screen>
  );
};

export default WelcomeScreen;
