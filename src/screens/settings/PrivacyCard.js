import QueryStatus from '../../components/feedback/QueryStatus.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useConsentQuery } from '../../hooks/useConsent.js';

const PrivacyCard = ({ openDialog }) => {
  const { formatDate } = useFormatter();
  const query = useConsentQuery();
  const { consent, dataCategories } = query.data ?? {};
  return (
    <Card title="Privacy consent">
      <QueryStatus query={query} />
      {consent && (
        <AppText color="secondaryText">
          You agreed on {formatDate(Date.parse(consent.agreedAt))} (version{' '}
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
