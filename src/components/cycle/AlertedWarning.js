import { defineMessages } from '@formatjs/intl';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useSettings } from '../../hooks/useStoreState.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  checkInFirst: {
    id: 'alertedWarning.checkInFirst',
    defaultMessage:
      'You missed a check-in. Check in first, or anyone we alerted will not hear that you are OK.',
  },
});

/** In state Alerted, warns that an action would prevent the recovery SMS. */
const AlertedWarning = () => {
  const { formatMessage } = useFormatter();
  const { state } = useCycle();
  const { recoverySmsEnabled } = useSettings();
  return (
    state === 'Alerted' &&
    recoverySmsEnabled && (
      <AppText color="warning">{formatMessage(MESSAGES.checkInFirst)}</AppText>
    )
  );
};

export default AlertedWarning;
