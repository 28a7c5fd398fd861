import { DAY_MS, HOUR_MS } from '@stillwell/domain';

import {
  getSeededUser,
  listIndexes,
  seedUsers,
} from '../../../bench/seedUsers.js';
import {
  advanceMinutes,
  ALERT,
  GRACE_END_MS,
  NOTICE,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  countStatuses,
  createConsentedUser,
  createMonitoredUser,
  createTestClient,
} from '../../../test/support/testClient.js';
import {
  formatElapsedTime,
  START_TIME,
} from '../../../test/support/testServer.js';

const server = setUpTestServer();
const [FIRST_PHONE] = CONTACT_PHONES;

const getPhoneNumber = index => `+1202555${1000 + index}`;

const countSentNotices = () =>
  server.smsSender
    .listAttempts()
    .filter(({ text }) => text.includes('added you')).length;

const addAndDeleteContact = async (client, phoneE164) => {
  const { body } = await client.addContact(phoneE164);
  await client.delete(`/contacts/${body.id}`);
};

describe('notice', () => {
  test('names the sender and says how to be removed', async () => {
    const client = await createConsentedUser(server);
    expect((await client.addContact(FIRST_PHONE)).body).toMatchObject({
      noticeStatus: 'queued',
      noticeSentAt: null,
    });
    await server.runScheduler();
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([
      expect.stringMatching(
        /^Mina \(\+12015550100\) added you.*Replies are not read.*ask Mina or contact support@example\.com$/,
      ),
    ]);
    expect(await client.getBody('/contacts')).toMatchObject([
      { noticeStatus: 'sent', noticeSentAt: formatElapsedTime(0) },
    ]);
  });

  test('that failed can be sent again', async () => {
    const client = await createConsentedUser(server);
    server.smsSender.setFailure(FIRST_PHONE, 'rejected');
    const { body: contact } = await client.addContact(FIRST_PHONE);
    await advanceMinutes(server, 20);
    expect(await client.getBody('/contacts')).toMatchObject([
      { noticeStatus: 'failed', noticeSentAt: null },
    ]);

    server.smsSender.setFailure(FIRST_PHONE, null);
    await client.post(`/contacts/${contact.id}/notice`);
    await server.runScheduler();
    expect(await client.getBody('/contacts')).toMatchObject([
      { noticeStatus: 'sent' },
    ]);
  });

  test('is cancelled when the contact is deleted first', async () => {
    const client = await createConsentedUser(server);
    await addAndDeleteContact(client, FIRST_PHONE);
    await server.runScheduler();
    expect(server.smsSender.listAttempts(FIRST_PHONE)).toEqual([]);
  });
});

describe('a notice over a limit', () => {
  const DELAYED_CONTACT = {
    noticeStatus: 'queued',
    noticeDelayedUntil: formatElapsedTime(DAY_MS),
    reachable: true,
  };

  test('waits when the only contact is added a fourth time, and monitoring restarts', async () => {
    const client = await createMonitoredUser(server, {
      contactPhones: [FIRST_PHONE],
    });
    await client.delete(`/contacts/${client.contacts[0].id}`);
    await addAndDeleteContact(client, FIRST_PHONE);
    await addAndDeleteContact(client, FIRST_PHONE);
    expect((await client.addContact(FIRST_PHONE)).body).toMatchObject(
      DELAYED_CONTACT,
    );
    await server.advanceTime(DAY_MS - 1);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([ALERT]);
    await server.advanceTime(1);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([ALERT, NOTICE]);
  });

  test('waits after 20 a day from one number, also in a recreated account', async () => {
    const deletedClient = await createConsentedUser(server);
    for (const index of listIndexes(20)) {
      await addAndDeleteContact(deletedClient, getPhoneNumber(index));
    }
    await deletedClient.post('/account/deletion');
    const client = await createConsentedUser(server);
    expect((await client.addContact(FIRST_PHONE)).body).toMatchObject(
      DELAYED_CONTACT,
    );
  });

  test('is queued once, however often it is sent again', async () => {
    const client = await createMonitoredUser(server);
    for (const expectedCount of [1, 2, 2, 2]) {
      expect(
        await countStatuses(3, () =>
          client.post(`/contacts/${client.contacts[0].id}/notice`),
        ),
      ).toEqual({ 200: 3 });
      await server.runScheduler();
      expect(countSentNotices()).toBe(expectedCount);
    }
    await server.advanceTime(DAY_MS);
    expect(countSentNotices()).toBe(3);
  });

  test('waits after 10 a day to one number, while alerts do not', async () => {
    for (const index of listIndexes(11)) {
      const client = await createConsentedUser(server, {
        phoneE164: getPhoneNumber(index),
      });
      await client.addContact(FIRST_PHONE);
      await client.checkIn();
    }
    await server.advanceTime(GRACE_END_MS);
    expect(countSentNotices()).toBe(10);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toHaveLength(10 + 11);
  });

  test('waits for the end of the hour when 40 users share an IP address', async () => {
    await seedUsers(server.db, {
      userCount: 40,
      contactCount: 1,
      getLastCheckInAt: () => START_TIME,
    });
    for (const index of listIndexes(120)) {
      await createTestClient(
        server,
        getSeededUser(index % 40).token,
      ).addContact(getPhoneNumber(index));
    }
    await server.advanceTime(HOUR_MS - 1);
    expect(countSentNotices()).toBe(100);
    await server.advanceTime(1);
    expect(countSentNotices()).toBe(120);
  });

  test('counts towards the window in which it is sent', async () => {
    const client = await createConsentedUser(server);
    server.config.smsLimitPerDay = 1;
    await countStatuses(3, index => client.addContact(getPhoneNumber(index)));
    await server.runScheduler();
    for (const expectedCount of [1, 2, 3]) {
      expect(countSentNotices()).toBe(expectedCount);
      await server.advanceTime(DAY_MS);
    }
  });
});
