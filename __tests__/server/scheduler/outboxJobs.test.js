import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@stillwell/domain';

import {
  getSeededUser,
  listIndexes,
  seedUsers,
} from '../../../bench/seedUsers.js';
import {
  buildUserDelivery,
  saveDeliveries,
} from '../../../server/src/application/sms/deliveries.js';
import { createOutboxJobs } from '../../../server/src/scheduler/outboxJobs.js';
import { SENT, THROTTLED } from '../../../test/support/sendResults.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { runJobs, START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();
let jobs;

beforeEach(() => {
  jobs = createOutboxJobs(server.context);
  return seedUsers(server.db, {
    userCount: 1,
    getLastCheckInAt: () => START_TIME,
  });
});

const findJob = kind => jobs.find(({ name }) => name === `${kind}Outbox`);

/** Queues `smsCount` SMS whose text is their `kind`. */
const queueSms = (kind, smsCount) =>
  saveDeliveries(
    server.db,
    listIndexes(smsCount).map(() =>
      buildUserDelivery(
        { user: getSeededUser(0), now: START_TIME },
        { kind, text: kind },
      ),
    ),
  );

/** Runs the reminder job, then the alert job, `roundCount` times `intervalMs` apart. */
const runRounds = async (roundCount, intervalMs) => {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    await runJobs(['reminder', 'alert'].map(findJob));
    server.clock.advanceBy(intervalMs);
  }
};

/** Makes the gateway accept one SMS per `windowMs`, and returns a Map of the accepted texts. */
const limitSendRate = windowMs => {
  const textsByWindow = new Map();
  jest.spyOn(server.smsSender, 'send').mockImplementation(async ({ text }) => {
    const windowIndex = Math.floor(
      (server.clock.now() - START_TIME) / windowMs,
    );
    if (textsByWindow.has(windowIndex)) {
      return { ...THROTTLED, retryAfterMs: windowMs };
    }
    textsByWindow.set(windowIndex, text);
    // A gateway returns the 429s of concurrent sends before the acceptance.
    await sleep(5);
    return SENT;
  });
  return textsByWindow;
};

test.each([
  ['alert', 64],
  ['reminder', 64],
  ['stillAlerted', 8],
])(
  'a backlog of kind %s has %i sends in flight by default',
  async (kind, expectedCount) => {
    await queueSms(kind, 100);
    const sendSpy = jest
      .spyOn(server.smsSender, 'send')
      .mockReturnValue(new Promise(() => {}));
    await findJob(kind).runPass();
    expect(sendSpy).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([1, 60])(
  'at one SMS per %i s, an alert is the next SMS despite a reminder backlog',
  async intervalSec => {
    const retryAfterMs = intervalSec * SECOND_MS;
    const textsByWindow = limitSendRate(retryAfterMs);
    await queueSms('reminder', 5);
    await queueSms('alert', 1);
    await runRounds(4, retryAfterMs);
    expect([...textsByWindow.values()].slice(0, 3)).toEqual([
      'reminder',
      'alert',
      'reminder',
    ]);
  },
);

test('an alert that is always throttled delays other SMS by at most 3 seconds', async () => {
  const sentTimes = [];
  jest.spyOn(server.smsSender, 'send').mockImplementation(async ({ text }) => {
    if (text === 'alert') {
      return THROTTLED;
    }
    sentTimes.push(server.clock.now());
    return SENT;
  });
  await queueSms('alert', 1);
  await queueSms('reminder', 1);
  await runRounds(1, SECOND_MS);
  await queueSms('reminder', 1);
  await runRounds(4, SECOND_MS);
  expect(sentTimes).toEqual([START_TIME, START_TIME + 3 * SECOND_MS]);
});

test('alerts that are throttled in the middle of a rate-limit window take the next windows', async () => {
  const textsByWindow = limitSendRate(MINUTE_MS);
  await queueSms('reminder', 200);
  await runRounds(1, 30 * SECOND_MS);
  await queueSms('alert', 3);
  await runRounds(8, 30 * SECOND_MS);
  expect([...textsByWindow.values()]).toEqual([
    'reminder',
    'alert',
    'alert',
    'alert',
    'reminder',
  ]);
});

test('an alert reserves the rate again after another instance took its window', async () => {
  const textsByWindow = limitSendRate(MINUTE_MS);
  textsByWindow.set(0, 'other instance').set(1, 'other instance');
  await queueSms('reminder', 200);
  await runRounds(1, 30 * SECOND_MS);
  await queueSms('alert', 1);
  await runRounds(7, 30 * SECOND_MS);
  expect(textsByWindow.get(3)).toBe('alert');
});

test('a sent alert ends the reservation for an earlier, throttled alert', async () => {
  const sendSpy = jest
    .spyOn(server.smsSender, 'send')
    .mockResolvedValue(SENT)
    .mockResolvedValueOnce(SENT)
    .mockResolvedValueOnce({ ...THROTTLED, retryAfterMs: MINUTE_MS });
  for (const roundCount of [1, 2]) {
    await queueSms('reminder', 1);
    await queueSms('alert', 1);
    await runRounds(roundCount, 10 * SECOND_MS);
  }
  expect(sendSpy.mock.calls.map(([{ text }]) => text)).toEqual([
    'reminder',
    'alert',
    'alert',
    'reminder',
  ]);
});
