import { getPhoneNumberDetails } from '@stillwell/domain';

import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useUser } from '../../hooks/useStoreState.js';

const AccountCard = ({ openDialog }) => {
  const { syncAccountOrThrow } = useCommands();
  const { formattedNumber } = getPhoneNumberDetails(useUser().phoneE164);
  // The dialog quotes the server's grace end, so queued taps are sent first.
  const startSignOut = () =>
    syncAccountOrThrow().then(() => openDialog('signOut'));
  return (
    <Card title="Account">
      <AppText color="secondaryText">Signed in as {formattedNumber}</AppText>
      <ActionButton variant="outline" label="Sign out" action={startSignOut} />
      <Button
        variant="dangerOutline"
        label="Request data deletion"
        onPress={() => openDialog('deletion')}
      />
    </Card>
  );
};

export default AccountCard;
