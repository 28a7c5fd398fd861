import { defineMessages } from '@formatjs/intl';
import { listConsentDataCategories } from '@stillwell/domain';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';

import PrivacyPolicyLink from '../../components/account/PrivacyPolicyLink.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import IconRow from '../../components/ui/IconRow.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useConsentQuery } from '../../hooks/useConsent.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import CardQueryStatus from './CardQueryStatus.js';

const MESSAGES = defineMessages({
  title: { id: 'privacyCard.title', defaultMessage: 'Privacy consent' },
  agreement: {
    id: 'privacyCard.agreement',
    defaultMessage:
      'You agreed on {date} (version {version}) that we may text your contacts and store the following.',
  },
  withdraw: { id: 'privacyCard.withdraw', defaultMessage: 'Withdraw' },
});

const ConsentSummary = ({ consent: { agreedAt, version } }) => {
  const formatter = useFormatter();
  const date = formatter.formatDate(Date.parse(agreedAt));
  return (
    <>
      <AppText color="secondaryText">
        {formatter.formatMessage(MESSAGES.agreement, { date, version })}
      </AppText>
      {listConsentDataCategories(formatter).map(({ title }) => (
        <IconRow key={title} icon={Check} color="mutedText">
          <AppText>{title}</AppText>
        </IconRow>
      ))}
    </>
  );
};

const PrivacyCard = ({ openDialog }) => {
  const { formatMessage } = useFormatter();
  const query = useConsentQuery();
  return (
    <Card icon={Lock} title={formatMessage(MESSAGES.title)}>
      <CardQueryStatus query={query} />
      {query.data?.consent && <ConsentSummary consent={query.data.consent} />}
      <PrivacyPolicyLink />
      <Button
        variant="dangerOutline"
        label={formatMessage(MESSAGES.withdraw)}
        aria-label={formatMessage(SETTINGS_MESSAGES.withdrawConsent)}
        onPress={() => openDialog('withdrawal')}
      />
      <Button
        variant="dangerOutline"
        label={formatMessage(SETTINGS_MESSAGES.requestDeletion)}
        onPress={() => openDialog('deletion')}
      />
    </Card>
  );
};

export default PrivacyCard;
