import { defineMessages } from '@formatjs/intl';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldOff from 'lucide-react-native/icons/shield-off';

import AppText from '../../components/ui/AppText.js';
import IconRow from '../../components/ui/IconRow.js';
import Page from '../../components/ui/Page.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useHasUnconfirmedChange } from '../../hooks/useCycle.js';
import { CHECK_MESSAGES } from '../../i18n/messages/protectionChecks.js';
import AccountSection from './AccountSection.js';

const MESSAGES = defineMessages({
  notMonitoring: {
    id: 'setup.notMonitoring',
    defaultMessage: 'Monitoring has not begun yet.',
  },
});

const MonitoringStatus = () => {
  const { formatMessage } = useFormatter();
  const isUnconfirmed = useHasUnconfirmedChange();
  return (
    <IconRow icon={isUnconfirmed ? ShieldAlert : ShieldOff} color="warning">
      <AppText variant="caption" color="warning">
        {formatMessage(
          isUnconfirmed
            ? CHECK_MESSAGES.changeUnconfirmed
            : MESSAGES.notMonitoring,
        )}
      </AppText>
    </IconRow>
  );
};

/** One page of Setup, between the monitoring status and the account's actions. */
const SetupStep = ({ title, introduction, children }) => (
  <Page>
    <MonitoringStatus />
    <AppText variant="title">{title}</AppText>
    <AppText color="secondaryText">{introduction}</AppText>
    {children}
    <AccountSection />
  </Page>
);

export default SetupStep;
