import TestSmsButton from '../../components/account/TestSmsButton.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';

const TestSmsCard = () => (
  <Card title="Try it out">
    <AppText color="secondaryText">
      See the alert on your own phone. Your contacts get nothing.
    </AppText>
    <TestSmsButton />
  </Card>
);

export default TestSmsCard;
