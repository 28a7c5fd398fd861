// Runs the current server on cycles that were stored under migration 0000.
import { readFile } from 'node:fs/promises';

import { CONSENT_VERSION, DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { getSeededContact, getSeededUser } from '../../../bench/seedUsers.js';
import { closeDatabase, openDatabase } from '../../../server/src/db/client.js';
import { hashToken } from '../../../server/src/lib/hashing.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import { createTestClient } from '../../../test/support/testClient.js';
import {
  formatElapsedTime,
  START_TIME,
  startTestServer,
} from '../../../test/support/testServer.js';

const buildOldCycle = (checkInAgeMs, fields) => {
  const checkInAt = START_TIME - checkInAgeMs;
  return {
    state: 'Active',
    last_check_in_at: checkInAt,
    deadline_at: checkInAt + 12 * HOUR_MS,
    grace_ends_at: checkInAt + 13 * HOUR_MS,
    snooze_count: 0,
    reminded_through_at: checkInAt,
    check_in_cutoff_at: 0,
    revision: 1,
    next_action_at: checkInAt + 11.5 * HOUR_MS,
    ...fields,
  };
};

const OLD_CYCLES = {
  overdue: buildOldCycle(14 * HOUR_MS),
  due: buildOldCycle(12 * HOUR_MS),
  alertedForWeeks: buildOldCycle(21 * DAY_MS, {
    state: 'Alerted',
    last_alert_at: START_TIME - 21 * DAY_MS + 13 * HOUR_MS,
    next_action_at: null,
  }),
  formerlyAlerted: buildOldCycle(HOUR_MS, {
    last_alert_at: START_TIME - 9 * DAY_MS,
  }),
};

const getUserIndex = name => Object.keys(OLD_CYCLES).indexOf(name);
const getUser = name => getSeededUser(getUserIndex(name));
const getContact = name => getSeededContact(getUserIndex(name), 0);

const buildOldRows = name => {
  const { id, phoneE164, token, pushToken } = getUser(name);
  const contact = getContact(name);
  return {
    users: {
      id,
      phone_e164: phoneE164,
      timezone: 'UTC',
      created_at: START_TIME,
      next_purge_at: START_TIME,
    },
    settings: {
      user_id: id,
      cycle_hours: 12,
      grace_hours: 1,
      reminder_lead_min: 30,
      sender_name: 'Mina',
      message_body: 'Please call me.',
      recovery_sms_enabled: true,
      evening_reminder_enabled: true,
    },
    consents: {
      user_id: id,
      version: CONSENT_VERSION,
      processing_agreed: true,
      sms_agreed: true,
      agreed_at: START_TIME,
    },
    contacts: {
      id: contact.id,
      user_id: id,
      name: 'Neighbour',
      phone_e164: contact.phoneE164,
      created_at: START_TIME,
    },
    devices: {
      token_hash: hashToken(token),
      user_id: id,
      push_token: pushToken,
      last_used_at: START_TIME,
    },
    check_cycles: { user_id: id, ...OLD_CYCLES[name] },
  };
};

const runMigration = async (client, name) => {
  const statements = await readFile(
    `server/src/db/migrations/${name}.sql`,
    'utf8',
  );
  for (const statement of statements.split('--> statement-breakpoint')) {
    await client.query(statement);
  }
};

const upgradeOldDatabase = async ({ $client: client }) => {
  const [tables] = await client.query('SHOW TABLES');
  await client.query('SET foreign_key_checks = 0');
  await client.query('DROP TABLE ??', [tables.flatMap(Object.values)]);
  await runMigration(client, '0000_create_schema');
  for (const name of Object.keys(OLD_CYCLES)) {
    for (const [tableName, row] of Object.entries(buildOldRows(name))) {
      await client.query('INSERT INTO ?? (??) VALUES (?)', [
        tableName,
        Object.keys(row),
        Object.values(row),
      ]);
    }
  }
  await runMigration(client, '0001_extend_schema');
};

let server;

const getClient = name => createTestClient(server, getUser(name).token);
const listRecipients = () =>
  server.smsSender.listAttempts().map(({ to }) => to);

beforeEach(async () => {
  server = await startTestServer({ OUTAGE_HOLD_MIN: 30 });
  const db = openDatabase(server.config.databaseUrl);
  await upgradeOldDatabase(db).finally(() => closeDatabase(db));
  await server.runScheduler();
});

afterEach(() => server.close());

test('pending alerts and reminders are sent on time, and no SMS for an old alert', async () => {
  await getClient('alertedForWeeks').patch('/settings', { locale: 'en-GB' });
  await server.runScheduler();
  expect(listRecipients()).toEqual([getContact('overdue').phoneE164]);
  expect(server.pushGateway.drainQueue()).toMatchObject([
    { deviceToken: getUser('due').pushToken, kind: 'deadline' },
  ]);
  await advanceUptime(server, 40 * MINUTE_MS);
  await advanceUptime(server, 20 * MINUTE_MS);
  expect(listRecipients().slice(1)).toEqual([
    getUser('due').phoneE164,
    getContact('due').phoneE164,
  ]);
});

test('the sleep hours are unconfirmed, and a check-in ends only an open alert', async () => {
  expect(await getClient('due').getBody('/settings')).toMatchObject({
    sleepStartHour: 22,
    sleepEndHour: 8,
    sleepHoursConfirmed: false,
  });
  const getAlertEndTime = async name =>
    (await getClient(name).checkIn()).body.alertEndedAt;
  expect(await getAlertEndTime('alertedForWeeks')).toBe(formatElapsedTime(0));
  expect(await getAlertEndTime('formerlyAlerted')).toBe(
    formatElapsedTime(-9 * DAY_MS),
  );
});
