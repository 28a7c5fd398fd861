import { eq } from 'drizzle-orm';

import { users } from '../../db/schema.js';
import { resolveTimeZone } from '../../lib/timeZones.js';
import { saveCycle } from './accounts.js';

/**
 * Stores the `timezone`, `utcOffsetMin`, `locale` and `hourCycle` that a device's
 * `report` contains, and returns the account. It ignores an unusable zone.
 */
export const saveDeviceLocale = async (tx, account, report) => {
  const { user, cycle, now } = account;
  const {
    timezone = user.timezone,
    locale = user.locale,
    hourCycle = user.hourCycle,
  } = report;
  const hasZoneUpdate =
    timezone !== user.timezone || report.utcOffsetMin !== undefined;
  const values = {
    locale,
    hourCycle,
    ...(hasZoneUpdate && resolveTimeZone(report, user.timezone, now)),
  };
  if (Object.entries(values).every(([field, value]) => value === user[field])) {
    return account;
  }
  await tx.update(users).set(values).where(eq(users.id, user.id));
  const updatedAccount = { ...account, user: { ...user, ...values } };
  // The reminders and `nextActionAt` of a monitored cycle depend on these values.
  return cycle.state === null
    ? updatedAccount
    : saveCycle(tx, updatedAccount, cycle);
};
