import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import QueryStatus from '../../components/QueryStatus.js';
import { useConsentQuery } from '../../hooks/useQueries.js';
import { formatDate } from '../../wording/times.js';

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
