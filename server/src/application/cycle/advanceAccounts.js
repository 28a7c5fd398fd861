import {
  advanceCycle,
  buildConsentOutdatedText,
  buildReminder,
  listObsoleteSmsKinds,
  takeDueUserSms,
} from '@stillwell/domain';

import { getUserFormatter } from '../../lib/formatter.js';
import {
  buildCycleRow,
  lockCycles,
  queryAccounts,
  resolveAccount,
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

/** The plan's `account` keeps the stored cycle, and its `cycle` is the next one. */
const planAdvance = (context, row, heartbeatResult) => {
  const { cycle, settings, user, now } = resolveAccount(
    context,
    row,
    heartbeatResult,
  );
  const result = advanceCycle(cycle, settings, now);
  return {
    account: { now, ...row },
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

// A burst queues many pushes in memory, so `account` keeps only the fields in use.
const buildPush = ({ account: { user, now }, cycle, reminder }) => ({
  account: {
    user: { id: user.id },
    cycle: { revision: cycle.revision, graceEndsAt: cycle.graceEndsAt },
    now,
  },
  reminder: buildReminder(cycle, reminder, getUserFormatter(user)),
});

/**
 * Locks the accounts `userIds`, and applies the heartbeat, the consent version
 * and the elapsed time to them. Returns the {account, reminder} pairs to push
 * once `tx` has committed.
 */
export const advanceAccounts = async (context, tx, userIds) => {
  await lockCycles(tx, userIds);
  const rows = await queryAccounts(tx, { userIds });
  if (rows.length === 0) {
    return [];
  }
  const heartbeatResult = await resolveHeartbeat(
    context,
    tx,
    rows[0].heartbeat,
  );
  const plans = rows.map(row => planAdvance(context, row, heartbeatResult));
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
