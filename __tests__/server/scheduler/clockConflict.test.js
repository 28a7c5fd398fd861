// A second instance, the fast one, has a clock that stays a year ahead.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stillwell/domain';

import { createJobs } from '../../../server/src/scheduler/jobs.js';
import { advanceUptime } from '../../../test/support/advanceUptime.js';
import { ALERT, GRACE_END_MS } from '../../../test/support/alertScenario.js';
import { dumpDatabase } from '../../../test/support/databaseDump.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  requestCode,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { runJobs } from '../../../test/support/testServer.js';

const server = setUpTestServer({ OUTAGE_HOLD_MIN: 30 });
const YEAR_MS = 365 * DAY_MS;
let client;
let fastCycleJob;
let otherFastJobs;

const expectClockConflict = () =>
  expect(fastCycleJob.runPass()).rejects.toThrow(
    `The clock is ${YEAR_MS} ms ahead`,
  );

beforeEach(async () => {
  client = await createMonitoredUser(server);
  await advanceUptime(server, HOUR_MS - MINUTE_MS);
  [fastCycleJob, ...otherFastJobs] = createJobs({
    ...server.context,
    clock: { now: () => server.clock.now() + YEAR_MS },
  });
  await fastCycleJob.runPass();
  await server.runScheduler();
  await server.advanceTime(MINUTE_MS);
});

test('the cycle pass of the fast instance throws without a row error, and the first instance alerts on time', async () => {
  await advanceUptime(server, GRACE_END_MS - HOUR_MS - 1);
  await expectClockConflict();
  expect(server.logLines.join()).not.toContain('Row failed');
  expect(server.smsSender.listAttempts()).toEqual([]);
  await server.advanceTime(1);
  expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([ALERT]);
});

test('the other jobs of the fast instance change no row', async () => {
  await advanceUptime(server, GRACE_END_MS);
  await client.checkIn();
  await requestCode(server);
  await expectClockConflict();
  const expectedDump = await dumpDatabase(server.db);
  await runJobs(otherFastJobs);
  expect(await dumpDatabase(server.db)).toEqual(expectedDump);
});

test('a retry that the fast instance schedules before it detects the conflict is sent', async () => {
  await client.post('/sms/test');
  server.smsSender.setGatewayFailure('rejected');
  await runJobs(otherFastJobs.filter(({ name }) => name === 'testOutbox'));
  server.smsSender.setGatewayFailure(null);
  await server.advanceTime(5 * MINUTE_MS);
  expect(server.smsSender.listTexts(USER_PHONE)).toHaveLength(1);
});

test('the fast instance takes over 5 minutes after the first instance has stopped', async () => {
  await client.post('/sms/test');
  await expectClockConflict();
  server.clock.advanceBy(5 * MINUTE_MS + 1);
  await runJobs([fastCycleJob, ...otherFastJobs]);
  expect(server.smsSender.listTexts(USER_PHONE)).toHaveLength(1);
});
