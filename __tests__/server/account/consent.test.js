import {
  buildDefaultMessage,
  CONSENT_VERSION,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
} from '@stillwell/domain';

import { getUserFormatter } from '../../../server/src/lib/formatter.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
  createMonitoredUser,
  MESSAGE_BODY,
  signIn,
  USER_PHONE,
} from '../../../test/support/testClient.js';
import { formatElapsedTime } from '../../../test/support/testServer.js';

const server = setUpTestServer();
const NEW_VERSION = '2099-01-01';
const AGREEMENT = {
  version: CONSENT_VERSION,
  processingAgreed: true,
  smsAgreed: true,
};

describe('consent', () => {
  test('is null for a new user', async () => {
    const client = await signIn(server);
    expect(await client.getBody('/consent')).toMatchObject({
      version: CONSENT_VERSION,
      dataCategories: expect.arrayContaining([
        {
          title: 'Your contacts',
          purpose: expect.stringContaining('names and numbers'),
        },
      ]),
      consent: null,
    });
  });

  test('is recorded with its version and time, and sets stopReason to setupIncomplete', async () => {
    const client = await signIn(server);
    expect((await client.giveConsent()).body.consent).toEqual({
      ...AGREEMENT,
      agreedAt: formatElapsedTime(0),
      withdrawnAt: null,
    });
    expect((await client.getBody('/cycle')).stopReason).toBe('setupIncomplete');
  });

  test.each([
    ['processingAgreed', false, 400],
    ['smsAgreed', false, 400],
    ['version', '2020-01-01', 409],
    ['version', NEW_VERSION, 409],
  ])('with %s %s gives %i', async (field, value, status) => {
    const client = await signIn(server);
    expect(
      await client.post('/consent', { ...AGREEMENT, [field]: value }),
    ).toMatchObject({ status, body: { field } });
    expect((await client.getBody('/consent')).consent).toBeNull();
  });

  test('is required to store data, check in or send an SMS', async () => {
    const client = await signIn(server);
    const responses = await Promise.all([
      client.patch('/settings', { senderName: 'Mina' }),
      client.addContact(CONTACT_PHONES[0]),
      client.checkIn(),
      client.sendSnooze(),
      client.post('/pause', { durationDays: 1 }),
      client.post('/sms/test'),
    ]);
    expect(responses.map(({ status, body }) => [status, body.code])).toEqual(
      Array(6).fill([409, 'consentRequired']),
    );
  });

  test('given twice does not change a running cycle', async () => {
    const client = await createMonitoredUser(server);
    const cycle = await client.getBody('/cycle');
    await client.giveConsent();
    expect(await client.getBody('/cycle')).toEqual(cycle);
  });
});

describe('a new consent version', () => {
  test('stops monitoring and sends the user one SMS', async () => {
    const client = await createMonitoredUser(server);
    server.config.consentVersion = NEW_VERSION;
    await server.runScheduler();
    expect(server.smsSender.listTexts(USER_PHONE)).toEqual([
      expect.stringContaining('has stopped monitoring'),
    ]);

    await server.advanceTime(3 * DAY_MS);
    expect(server.smsSender.listAttempts()).toHaveLength(1);
    expect(await client.getBody('/cycle')).toMatchObject({
      state: null,
      stopReason: 'consentOutdated',
      reminders: [],
    });
  });

  test('rejects a check-in before the scheduler has run', async () => {
    const client = await createMonitoredUser(server);
    server.config.consentVersion = NEW_VERSION;
    expect((await client.checkIn()).body.code).toBe('consentRequired');
  });

  test('replaces an overdue alert by the SMS to the user', async () => {
    await createMonitoredUser(server);
    server.config.consentVersion = NEW_VERSION;
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listAttempts()).toMatchObject([{ to: USER_PHONE }]);
  });

  test('once agreed, restarts with a check-in and the old contacts and message', async () => {
    const client = await createMonitoredUser(server);
    server.config.consentVersion = NEW_VERSION;
    await server.advanceTime(3 * DAY_MS);
    await client.giveConsent();
    await server.advanceTime(13 * HOUR_MS - 1);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([]);

    await server.advanceTime(1);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toEqual([
      `[Mina] ${MESSAGE_BODY} (Last check-in: Jan 10, 12:00 PM UTC)`,
    ]);
  });

  test('sends nothing to a user in setup, who then returns to setup', async () => {
    const client = await createConsentedUser(server);
    server.smsSender.reset();
    server.config.consentVersion = NEW_VERSION;
    await server.runScheduler();
    await client.giveConsent();
    expect(server.smsSender.listAttempts()).toEqual([]);
    expect((await client.getBody('/cycle')).stopReason).toBe('setupIncomplete');
  });

  test('is accepted by an instance that is not yet upgraded', async () => {
    server.config.consentVersion = NEW_VERSION;
    await createMonitoredUser(server);
    server.config.consentVersion = CONSENT_VERSION;
    await server.advanceTime(13 * HOUR_MS);
    expect(server.smsSender.listTexts(CONTACT_PHONES[0])).toHaveLength(1);
  });
});

describe('withdrawal', () => {
  test('stops monitoring and erases the contacts and the message', async () => {
    const client = await createMonitoredUser(server, { locale: 'de' });
    await client.post('/consent/withdraw');
    await server.advanceTime(DAY_MS);
    expect(server.smsSender.listAttempts()).toEqual([]);
    expect(await client.getBody('/contacts')).toEqual([]);
    expect(await client.getBody('/settings')).toMatchObject({
      senderName: '',
      messageBody: buildDefaultMessage(
        USER_PHONE,
        getUserFormatter({ locale: 'de' }),
      ),
    });
    expect((await client.getBody('/consent')).consent.withdrawnAt).toBe(
      formatElapsedTime(0),
    );
  });

  test('cancels the retries of an alert', async () => {
    const client = await createMonitoredUser(server);
    server.smsSender.setFailure(CONTACT_PHONES[0], 'rejected');
    await server.advanceTime(13 * HOUR_MS);
    await client.post('/consent/withdraw');
    await server.advanceTime(5 * MINUTE_MS);
    expect(server.smsSender.listAttempts(CONTACT_PHONES[0])).toHaveLength(1);
  });

  test('followed by consent sets stopReason to setupIncomplete', async () => {
    const client = await createMonitoredUser(server);
    await client.post('/consent/withdraw');
    expect((await client.giveConsent()).body.consent.withdrawnAt).toBeNull();
    expect(await client.getBody('/cycle')).toMatchObject({
      state: null,
      stopReason: 'setupIncomplete',
    });
  });

  test('leaves deletion available', async () => {
    const client = await createMonitoredUser(server);
    await client.post('/consent/withdraw');
    expect((await client.post('/account/deletion')).status).toBe(204);
  });
});
