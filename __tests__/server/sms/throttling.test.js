import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';

import { listIndexes } from '../../../bench/seedUsers.js';
import {
  hasLateAlertSms,
  isGatewayFailing,
} from '../../../server/src/application/sms/outboxHealth.js';
import {
  advanceMinutes,
  ALERT,
  failAlert,
  GRACE_END_MS,
  listAlertDeliveries,
  RECOVERY,
} from '../../../test/support/alertScenario.js';
import { setUpHttpGateway } from '../../../test/support/setUpHttpGateway.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer();
const connectGateway = setUpHttpGateway(server);
const [FIRST_PHONE] = CONTACT_PHONES;

const getHealth = async () => ({
  isLate: await hasLateAlertSms(server.db, server.clock.now()),
  isFailing: await isGatewayFailing(server.db, server.clock.now()),
});

describe('throttling', () => {
  test('to one SMS a second reaches 5 contacts in 5 seconds, ahead of other SMS', async () => {
    const contactPhones = listIndexes(5).map(index => `+1201555012${index}`);
    const client = await createMonitoredUser(server, { contactPhones });
    const recipientsByTime = new Map();
    connectGateway().respond = (response, { query }) => {
      const now = server.clock.now();
      response.writeHead(recipientsByTime.has(now) ? 429 : 200).end();
      recipientsByTime.set(now, recipientsByTime.get(now) ?? query.to);
    };
    await client.post('/sms/test');
    await server.advanceTime(GRACE_END_MS);
    expect(server.smsSender.send).not.toHaveBeenCalledWith(
      expect.objectContaining({ to: USER_PHONE }),
    );
    for (let second = 0; second < 5; second += 1) {
      await server.advanceTime(SECOND_MS);
    }
    const recipients = [...recipientsByTime.values()];
    expect([recipients.slice(0, 5).sort(), recipients[5]]).toEqual([
      contactPhones,
      USER_PHONE,
    ]);
    expect(await listAlertDeliveries(client)).toMatchObject(
      Array(5).fill({ status: 'sent', attempts: 1 }),
    );
  });

  test('of every SMS for over a minute counts as a gateway failure', async () => {
    const client = await createConsentedUser(server);
    server.smsSender.setGatewayFailure('throttled');
    await client.post('/sms/test');
    await server.advanceTime(SECOND_MS);
    expect(await getHealth()).toEqual({ isLate: false, isFailing: false });
    await server.advanceTime(MINUTE_MS);
    expect(await getHealth()).toEqual({ isLate: false, isFailing: true });
  });

  test('until the deadline after a check-in sends neither the alert nor "all is well"', async () => {
    const client = await failAlert(server, 'throttled');
    await client.checkIn();
    server.smsSender.setGatewayFailure(null);
    await server.advanceTime(12 * HOUR_MS);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([]);
  });

  test('consumes no attempt, and the alert counts as late', async () => {
    const client = await failAlert(server, 'throttled');
    await advanceMinutes(server, 10);
    expect((await listAlertDeliveries(client))[0]).toMatchObject({
      status: 'queued',
      attempts: 0,
    });
    expect((await getHealth()).isLate).toBe(true);

    server.smsSender.setGatewayFailure(null);
    await client.checkIn();
    await server.advanceTime(SECOND_MS);
    expect(server.smsSender.listTexts(FIRST_PHONE)).toEqual([ALERT, RECOVERY]);
    expect((await getHealth()).isLate).toBe(false);
  });
});
