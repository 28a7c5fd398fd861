import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import QueryStatus from '../../components/feedback/QueryStatus.js';
import { useConsentQuery } from '../../hooks/useResource.js';
import { formatDate } from '../../i18n/messages/times.js';

const PrivacyCard = ({ openDialog }) => {
  const query = useConsentQuery();
  const { consent, dataCategories } = query.data ?? {};
  return (
    <Card title="Privacy consent">
      <QueryStatus query={query} />
      {consent && (
        <AppText color="secondaryText">
          You agreed on {formatDate(consent.agreedAt)} (version{' '}
          {consent.version}) that we may text your contacts and store:{' '}
          {dataCategories.map(({ title }) => title.toLowerCase()).join(', ')}.
        </AppText>
      )}
      <Button
        variant="dangerOutline"
        label="Withdraw"
        aria-label="Withdraw consent"
        onPress={() => openDialog('withdrawal')}
      />
    </Card>
  );
};

export default PrivacyCard;
