import { defineMessages } from '@formatjs/intl';
import { useEffect, useState } from 'react';

import OtherDevicesDialog from '../../../components/account/OtherDevicesDialog.js';
import Button from '../../../components/ui/Button.js';
import { useFormatter } from '../../../hooks/ui/useFormatter.js';
import { useOtherDevices } from '../../../hooks/useOtherDevices.js';
import { SETTINGS_MESSAGES } from '../../../i18n/messages/settings.js';
import PromptCard from './PromptCard.js';

const MESSAGES = defineMessages({
  title: {
    id: 'otherDevicesPrompt.title',
    defaultMessage: 'Is this your new phone?',
  },
  text: {
    id: 'otherDevicesPrompt.text',
    defaultMessage:
      '{count, plural, one {Another phone is still signed in and can check in as you.} other {# other phones are still signed in and can check in as you.}}',
  },
});

const OtherDevicesPrompt = ({ onDismiss }) => {
  const { formatMessage } = useFormatter();
  const { otherDevices, query } = useOtherDevices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isOnlyDevice = query.isSuccess && otherDevices.length === 0;

  useEffect(() => {
    if (isOnlyDevice) {
      onDismiss();
    }
  }, [isOnlyDevice, onDismiss]);

  return (
    otherDevices.length > 0 && (
      <PromptCard
        title={formatMessage(MESSAGES.title)}
        text={formatMessage(MESSAGES.text, { count: otherDevices.length })}
        onDismiss={onDismiss}
      >
        <Button
          variant="outline"
          label={formatMessage(SETTINGS_MESSAGES.signOutOthers)}
          onPress={() => setIsDialogOpen(true)}
        />
        {isDialogOpen && <OtherDevicesDialog onClose={onDismiss} />}
      </PromptCard>
    )
  );
};

export default OtherDevicesPrompt;
