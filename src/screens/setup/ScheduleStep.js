import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import ScheduleField from '../../components/ScheduleField.js';
import Timeline from '../../components/Timeline.js';

const ScheduleStep = ({ control, name, children, ...pageProps }) => (
  <Page {...pageProps}>
    <ScheduleField control={control} name={name} />
    <Card>
      <Timeline control={control} />
    </Card>
    {children}
  </Page>
);

export default ScheduleStep;
