import {
  advanceCycle,
  buildConsentOutdatedText,
  buildReminder,
  enforceConsentVersion,
  listObsoleteSmsKinds,
  reconcileCycle,
  takeDueUserSms,
} from '@stillwell/domain';

import { getUserFormatter } from '../../lib/formatter.js';
import {
  buildCycleRow,
  lockCycles,
  queryAccounts,
  saveCycleRows,
} from '../account/accounts.js';
import { listContactRows } from '../contacts/contactList.js';
import { buildAlerts } from '../sms/alerts.js';
import {
  buildStoppedDelivery,
  buildUserDelivery,
  cancelUnsentSms,
  saveDeliveries,
} from '../sms/deliveries.js';
import { buildEvent, saveEvents } from './events.js';
import { resolveHeartbeat } from './heartbeat.js';

const planAdvance = (account, heartbeat, consentVersion) => {
  const { cycle, consent, settings, user, now } = account;
  const currentCycle = enforceConsentVersion(
    reconcileCycle(cycle, heartbeat, now),
    consent,
    consentVersion,
  );
  const result = advanceCycle(currentCycle, settings, now);
  return {
    account,
    ...result,
    ...takeDueUserSms(result.cycle, settings, now, getUserFormatter(user)),
  };
};

const buildWrites = (plan, contacts, logger) => {
  const { account, cycle, resumedAt, isAlertDue, sms } = plan;
  const events = [];
  const deliveries = sms ? [buildUserDelivery(account, sms)] : [];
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
    deliveries.push(...buildAlerts(account, ownContacts, event.id, logger));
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

const listPlanUserIds = plans => plans.map(({ account }) => account.user.id);

const hasObsoleteSms = ({ account, cycle }) =>
  listObsoleteSmsKinds(account.cycle, cycle, account.settings).length > 0;

// A burst queues many pushes in memory, so `account` keeps only what an event needs.
const buildPush = ({ account: { user, now }, cycle, reminder }) => ({
  account: { user: { id: user.id }, cycle: { revision: cycle.revision }, now },
  reminder: buildReminder(cycle, reminder, getUserFormatter(user)),
});

/**
 * Locks the accounts `userIds`, and applies the heartbeat, the consent version
 * and the elapsed time to them. Returns the {account, reminder} pairs to push
 * once `tx` has committed.
 */
export const advanceAccounts = async (context, tx, userIds) => {
  await lockCycles(tx, userIds);
  const accounts = await queryAccounts(tx, { userIds });
  if (accounts.length === 0) {
    return [];
  }
  const { heartbeat, now } = await resolveHeartbeat(
    context,
    tx,
    accounts[0].heartbeat,
  );
  const plans = accounts.map(account =>
    planAdvance({ ...account, now }, heartbeat, context.config.consentVersion),
  );
  const alertedUserIds = listPlanUserIds(plans.filter(plan => plan.isAlertDue));
  const contacts = await listContactRows(tx, alertedUserIds);
  const writes = plans.map(plan => buildWrites(plan, contacts, context.logger));
  await saveCycleRows(
    tx,
    writes.map(({ cycleRow }) => cycleRow),
  );
  await saveEvents(
    tx,
    writes.flatMap(({ events }) => events),
  );
  await cancelUnsentSms(tx, listPlanUserIds(plans.filter(hasObsoleteSms)), [
    'reminder',
    'stillAlerted',
  ]);
  // The "all is well" of an earlier alert must not follow this one.
  await cancelUnsentSms(tx, alertedUserIds, ['recovery']);
  await saveDeliveries(
    tx,
    writes.flatMap(({ deliveries }) => deliveries),
  );
  return plans.filter(({ reminder }) => reminder).map(buildPush);
};
