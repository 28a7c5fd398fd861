import { MINUTE_MS } from '@stillwell/domain';

import { blockNumber } from '../../../server/src/application/contacts/contactRemovals.js';
import {
  advanceMinutes,
  ALERT,
  GRACE_END_MS,
  listAlertDeliveries,
  NOTICE,
  RECOVERY,
} from '../../../test/support/alertScenario.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import { sendReceipt } from '../../../test/support/smsGatewayServer.js';
import {
  CONTACT_PHONES,
  createMonitoredUser,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();
const [OLD_PHONE, SECOND_PHONE] = CONTACT_PHONES;
const NEW_PHONE = '+12015550150';
let client;

const listTexts = phoneE164 => server.smsSender.listTexts(phoneE164);

const changeNumber = (phoneE164 = NEW_PHONE) =>
  client.patch(`/contacts/${client.contacts[0].id}`, { phoneE164 });

const deleteContact = () => client.delete(`/contacts/${client.contacts[0].id}`);

beforeEach(async () => {
  client = await createMonitoredUser(server);
});

describe.each([
  ['is retrying', 'rejected', 'failed'],
  ['was sent', null, 'sent'],
])('when the alert to a contact %s', (_, failure, status) => {
  const oldRow = {
    contactId: null,
    contactName: 'Contact 1',
    status,
    attempts: 1,
    recoveryStatus: null,
  };
  const otherRow = {
    contactName: 'Contact 2',
    contactChange: null,
    recoveryStatus: 'sent',
  };

  const finishAlert = async () => {
    await advanceMinutes(server, 10);
    await client.checkIn();
    await server.runScheduler();
  };

  beforeEach(() => {
    server.smsSender.setFailure(OLD_PHONE, failure);
    return server.advanceTime(GRACE_END_MS);
  });

  test('a corrected number gets the alert and "all is well"', async () => {
    await changeNumber();
    await finishAlert();
    expect(listTexts(NEW_PHONE)).toEqual([ALERT, NOTICE, RECOVERY]);
    expect(server.smsSender.listAttempts(OLD_PHONE)).toHaveLength(1);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { ...oldRow, contactChange: 'numberChanged' },
      otherRow,
      {
        contactId: client.contacts[0].id,
        status: 'sent',
        recoveryStatus: 'sent',
      },
    ]);
  });

  test('History keeps the row of a deleted contact', async () => {
    await deleteContact();
    await finishAlert();
    expect(server.smsSender.listAttempts(OLD_PHONE)).toHaveLength(1);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { ...oldRow, contactChange: 'deleted' },
      otherRow,
    ]);
  });

  test('a number corrected after the check-in gets only the notice', async () => {
    await client.checkIn();
    await changeNumber();
    await advanceMinutes(server, 10);
    expect(listTexts(NEW_PHONE)).toEqual([NOTICE]);
    expect((await listAlertDeliveries(client))[0].recoveryStatus).toBe(
      failure ? null : 'failed',
    );
  });
});

test.each([
  [{ outcome: 'sent' }, 'sent'],
  [{ outcome: 'rejected', rejectionCause: 'throttling' }, 'failed'],
])(
  'the result %j of a send in flight at the deletion is final',
  async (result, status) => {
    await client.delete(`/contacts/${client.contacts[1].id}`);
    const send = jest
      .spyOn(server.smsSender, 'send')
      .mockImplementation(async () => {
        await deleteContact();
        return result;
      });
    await server.advanceTime(GRACE_END_MS);
    await advanceMinutes(server, 5);
    expect(send).toHaveBeenCalledTimes(1);
    expect(await listAlertDeliveries(client)).toMatchObject([
      { status, contactChange: 'deleted' },
    ]);
  },
);

test('an 11th number change gives 429 during an alert, and succeeds after the check-in', async () => {
  await server.advanceTime(GRACE_END_MS);
  for (let index = 0; index < 10; index += 1) {
    expect((await changeNumber(`+1201555012${index}`)).status).toBe(200);
  }
  expect((await changeNumber()).status).toBe(429);
  await client.checkIn();
  expect((await changeNumber()).status).toBe(200);
});

describe('"monitoring has stopped"', () => {
  const blockAllContacts = async () => {
    await blockNumber(server.context, OLD_PHONE);
    await blockNumber(server.context, SECOND_PHONE);
    await server.runScheduler();
  };

  test.each([
    ['a rejection', 'rejected'],
    ['a late "not delivered" receipt', null],
  ])(
    'is not retried after %s once monitoring has restarted',
    async (_, failure) => {
      server.smsSender.setFailure(USER_PHONE, failure);
      await blockAllContacts();
      const [attempt] = server.smsSender.listAttempts(USER_PHONE);
      await client.addContact(NEW_PHONE);
      await sendReceipt('failed', attempt);
      await server.advanceTime(5 * MINUTE_MS);
      expect(server.smsSender.listAttempts(USER_PHONE)).toEqual([attempt]);
    },
  );
});
