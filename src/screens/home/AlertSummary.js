import { HOUR_MS } from '@stillwell/domain';

import AlertDeliveries from '../../components/cycle/AlertDeliveries.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useAlertQuery } from '../../hooks/useResource.js';
import { formatTime } from '../../i18n/messages/times.js';

// How long the summary stays after the check-in that ended the alert.
const SUMMARY_DURATION_MS = 6 * HOUR_MS;

/** Says who was told, during an alert and for a while after it. */
const AlertSummary = ({ cycle, state, now }) => {
  const isAlerted = state === 'Alerted';
  const { alert, endedAt } = useAlertQuery(
    isAlerted ? cycle.graceEndsAt : null,
  );
  const isRecent =
    alert?.deliveries.length > 0 && now < endedAt + SUMMARY_DURATION_MS;
  if (!isAlerted && !isRecent) {
    return null;
  }
  return (
    <Card title="Who was told" tone={isAlerted ? 'danger' : 'neutral'}>
      <AppText color="secondaryText">
        {alert
          ? `We began texting your contacts at ${formatTime(Date.parse(alert.at), now)}.`
          : `Your contacts were due to be texted at ${formatTime(cycle.graceEndsAt, now)}. We have no details yet.`}
      </AppText>
      {alert && <AlertDeliveries deliveries={alert.deliveries} />}
    </Card>
  );
};

export default AlertSummary;
