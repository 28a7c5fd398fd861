import { defineMessages } from '@formatjs/intl';
import ShieldOff from 'lucide-react-native/icons/shield-off';

import AppText from '../../components/ui/AppText.js';
import IconRow from '../../components/ui/IconRow.js';
import Page from '../../components/ui/Page.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import AccountSection from './AccountSection.js';

const MESSAGES = defineMessages({
  notMonitoring: {
    id: 'setup.notMonitoring',
    defaultMessage: 'Monitoring has not begun yet.',
  },
});

/** One page of Setup, between the monitoring status and the account's actions. */
const SetupStep = ({ title, introduction, children }) => (
  <Page>
    <IconRow icon={ShieldOff} color="warning">
      <AppText variant="caption" color="warning">
        {useFormatter().formatMessage(MESSAGES.notMonitoring)}
      </AppText>
    </IconRow>
    <AppText variant="title">{title}</AppText>
    <AppText color="secondaryText">{introduction}</AppText>
    {children}
    <AccountSection />
  </Page>
);

export default SetupStep;
