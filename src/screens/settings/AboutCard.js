import { defineMessages } from '@formatjs/intl';
import { findContactUrl } from '@stillwell/domain';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import ActionLink from '../../components/forms/ActionLink.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useOperatorQuery } from '../../hooks/useOperator.js';
import CardQueryStatus from './CardQueryStatus.js';

const MESSAGES = defineMessages({
  title: { id: 'about.title', defaultMessage: 'About Stillwell' },
  version: { id: 'about.version', defaultMessage: 'Version {version}' },
  operator: {
    id: 'about.operator',
    defaultMessage:
      'This service is run by {name}. For help with the app, you can reach them here:',
    description: 'An email address, web address or phone number follows.',
  },
});

const OperatorDetails = ({ operator: { name, supportContact } }) => {
  const { formatMessage } = useFormatter();
  const { linking } = useAdapters();
  const url = findContactUrl(supportContact);
  return (
    <View>
      <AppText color="secondaryText">
        {formatMessage(MESSAGES.operator, { name })}
      </AppText>
      {url ? (
        <ActionLink
          label={supportContact}
          action={() => linking.openUrl(url)}
        />
      ) : (
        <AppText selectable>{supportContact}</AppText>
      )}
    </View>
  );
};

const AboutCard = () => {
  const { formatMessage } = useFormatter();
  const version = useAdapters().buildSettings.getAppVersion();
  const query = useOperatorQuery();
  return (
    <Card icon={Info} title={formatMessage(MESSAGES.title)}>
      {query.data ? (
        <OperatorDetails operator={query.data} />
      ) : (
        <CardQueryStatus query={query} />
      )}
      <AppText variant="caption" color="secondaryText">
        {formatMessage(MESSAGES.version, { version })}
      </AppText>
    </Card>
  );
};

export default AboutCard;
