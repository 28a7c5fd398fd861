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
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { START_TIME } from '../../../test/support/testServer.js';

const server = setUpTestServer();

test.each([
  ['alert', 64],
  ['reminder', 64],
  ['stillAlerted', 8],
])(
  'a backlog of kind %s has %i sends in flight by default',
  async (kind, expectedCount) => {
    await seedUsers(server.db, {
      userCount: 1,
      getLastCheckInAt: () => START_TIME,
    });
    const account = { user: getSeededUser(0), now: START_TIME };
    await saveDeliveries(
      server.db,
      listIndexes(100).map(() =>
        buildUserDelivery(account, { kind, text: 'Text' }),
      ),
    );
    const sendSpy = jest
      .spyOn(server.smsSender, 'send')
      .mockReturnValue(new Promise(() => {}));
    await createOutboxJobs(server.context)
      .find(({ name }) => name === `${kind}Outbox`)
      .runPass();
    expect(sendSpy).toHaveBeenCalledTimes(expectedCount);
  },
);
