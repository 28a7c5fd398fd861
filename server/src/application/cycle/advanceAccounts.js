import {
  advanceCycle,
  buildConsentOutdatedText,
  buildReminder,
  enforceConsentVersion,
} from '@stillwell/domain';

import { getUserFormatter } from '../../lib/formatter.js';
import {
  buildCycleRow,
  listAccounts,
  saveCycleRows,
} from '../account/accounts.js';
import { listContactRows } from '../contacts/contactList.js';
import { buildAlerts } from '../sms/alerts.js';
import { buildStoppedDelivery, saveDeliveries } from '../sms/deliveries.js';
import { buildEvent, saveEvents } from './events.js';

const planAdvance = (account, consentVersion) => {
  const { cycle, consent, settings, now } = account;
  const consentedCycle = enforceConsentVersion(
    cycle,
    consent,
    consentVersion,
    now,
  );
  return { account, ...advanceCycle(consentedCycle, settings, now) };
};

const buildWrites = ({ account, cycle, resumedAt, isAlertDue }, contacts) => {
  const events = [];
  const deliveries = [];
  if (resumedAt) {
    events.push(
      buildEvent(account, { type: 'resume', source: 'server', at: resumedAt }),
    );
  }
  if (isAlertDue) {
    const event = buildEvent(account, { type: 'alert', source: 'server' });
    const ownContacts = contacts.filter(
      ({ userId }) => userId === account.user.id,
    );
    events.push(event);
    deliveries.push(...buildAlerts(account, ownContacts, event.id));
  }
  if (account.cycle.state !== null && cycle.state === null) {
    deliveries.push(
      buildStoppedDelivery(
        account,
        buildConsentOutdatedText(getUserFormatter(account.user)),
      ),
    );
  }
  return { cycleRow: buildCycleRow(account, cycle), events, deliveries };
};

// A burst queues many pushes in memory, so `account` keeps only what an event needs.
const buildPush = ({ account: { user, now }, cycle, reminder }) => ({
  account: { user: { id: user.id }, cycle: { revision: cycle.revision }, now },
  reminder: buildReminder(cycle, reminder, getUserFormatter(user)),
});

/**
 * Applies the elapsed time and the consent version to the accounts `userIds`,
 * whose cycle rows `tx` has locked. Returns the {account, reminder} pairs to
 * push once `tx` has committed.
 */
export const advanceAccounts = async ({ clock, config }, tx, userIds) => {
  if (userIds.length === 0) {
    return [];
  }
  const accounts = await listAccounts(tx, userIds);
  const now = clock.now();
  const plans = accounts.map(account =>
    planAdvance({ ...account, now }, config.consentVersion),
  );
  const contacts = await listContactRows(
    tx,
    plans.filter(plan => plan.isAlertDue).map(plan => plan.account.user.id),
  );
  const writes = plans.map(plan => buildWrites(plan, contacts));
  await saveCycleRows(
    tx,
    writes.map(({ cycleRow }) => cycleRow),
  );
  await saveEvents(
    tx,
    writes.flatMap(({ events }) => events),
  );
  await saveDeliveries(
    tx,
    writes.flatMap(({ deliveries }) => deliveries),
  );
  return plans.filter(({ reminder }) => reminder).map(buildPush);
};
