import Timeline from '../../components/cycle/Timeline.js';
import ScheduleField from '../../components/forms/ScheduleField.js';
import Card from '../../components/ui/Card.js';
import Page from '../../components/ui/Page.js';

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
