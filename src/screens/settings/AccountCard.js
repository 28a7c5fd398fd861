import { defineMessages } from '@formatjs/intl';
import Smartphone from 'lucide-react-native/icons/smartphone';

import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useOtherDevices } from '../../hooks/useOtherDevices.js';
import { useUser } from '../../hooks/useStoreState.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import { formatPhoneNumber } from '../../i18n/phoneNumbers.js';
import CardQueryStatus from './CardQueryStatus.js';
import Divider from './Divider.js';

const MESSAGES = defineMessages({
  title: { id: 'accountCard.title', defaultMessage: 'Account' },
  number: {
    id: 'accountCard.number',
    defaultMessage: 'Signed in as {phoneNumber}',
  },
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

const AccountCard = ({ openDialog, onChangeNumber }) => {
  const { formatMessage } = useFormatter();
  const { syncAccountOrThrow } = useCommands();
  const phoneNumber = formatPhoneNumber(useUser().phoneE164);
  // The dialog quotes the server's `graceEndsAt`, so pending operations are sent first.
  const startSignOut = () =>
    syncAccountOrThrow().then(() => openDialog('signOut'));
  return (
    <Card icon={Smartphone} title={formatMessage(MESSAGES.title)}>
      <AppText color="secondaryText">
        {formatMessage(MESSAGES.number, { phoneNumber })}
      </AppText>
      <Button
        variant="outline"
        label={formatMessage(SETTINGS_MESSAGES.changeNumber)}
        onPress={onChangeNumber}
      />
      <ActionButton
        variant="outline"
        label={formatMessage(SETTINGS_MESSAGES.signOut)}
        action={startSignOut}
      />
      <Divider />
      <OtherDevices openDialog={openDialog} />
    </Card>
  );
};

export default AccountCard;
