import { defineMessages } from '@formatjs/intl';
import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';

import SignOutButton from '../../components/account/SignOutButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useOtherDevices } from '../../hooks/useOtherDevices.js';
import { usePhoneNumberFormatter } from '../../hooks/usePhoneNumberFormatter.js';
import { useUser } from '../../hooks/useStoreState.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import CardQueryStatus from './CardQueryStatus.js';
import Divider from './Divider.js';

const MESSAGES = defineMessages({
  title: { id: 'accountCard.title', defaultMessage: 'Account' },
  otherDevices: {
    id: 'accountCard.otherDevices',
    defaultMessage:
      '{deviceCount, plural, =0 {No other phone is signed in.} one {# other phone is signed in.} other {# other phones are signed in.}}',
  },
});

const OtherDevices = ({ openDialog }) => {
  const { formatMessage } = useFormatter();
  const { otherDevices, query } = useOtherDevices();
  const deviceCount = otherDevices.length;
  return (
    <>
      <CardQueryStatus query={query} />
      {query.data && (
        <AppText color="secondaryText">
          {formatMessage(MESSAGES.otherDevices, { deviceCount })}
        </AppText>
      )}
      {deviceCount > 0 && (
        <Button
          variant="outline"
          label={formatMessage(SETTINGS_MESSAGES.signOutOthers)}
          onPress={() => openDialog('otherDevices')}
        />
      )}
    </>
  );
};

const AccountCard = ({ openDialog }) => {
  const { formatMessage } = useFormatter();
  const navigation = useNavigation();
  const formatPhoneNumber = usePhoneNumberFormatter();
  const phoneNumber = formatPhoneNumber(useUser().phoneE164);
  return (
    <Card icon={Smartphone} title={formatMessage(MESSAGES.title)}>
      <AppText color="secondaryText">
        {formatMessage(SETTINGS_MESSAGES.signedIn, { phoneNumber })}
      </AppText>
      <Button
        variant="outline"
        label={formatMessage(SETTINGS_MESSAGES.changeNumber)}
        onPress={() => navigation.navigate('ChangeNumber')}
      />
      <SignOutButton openDialog={() => openDialog('signOut')} />
      <Divider />
      <OtherDevices openDialog={openDialog} />
    </Card>
  );
};

export default AccountCard;
