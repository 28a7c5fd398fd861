import { listConsentDataCategories } from '@stillwell/domain';

import { withConstraint } from '../../../test/support/constraints.js';
import { getZoneFormatter } from '../../../test/support/formatters.js';
import { setUpTestServer } from '../../../test/support/setUpTestServer.js';
import {
  countStatuses,
  createMonitoredUser,
  createTestClient,
  getWrongCode,
  requestCode,
  USER_PHONE,
} from '../../../test/support/testClient.js';

const server = setUpTestServer({ PUBLIC_URL: 'https://stillwell.example.com' });
const MARKUP = `"'><script>alert(1)</script>`;

const fetchPage = async (path, options) => {
  const response = await fetch(server.url + path, options);
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    html: await response.text(),
  };
};

const submitForm = fields =>
  fetchPage('/delete-account', {
    method: 'POST',
    body: new URLSearchParams({ phoneE164: USER_PHONE, ...fields }),
  });

test('GET /operator needs no token, and names the host without OPERATOR_NAME', async () => {
  expect(await createTestClient(server).getBody('/operator')).toEqual({
    name: 'stillwell.example.com',
    supportContact: server.config.supportContact,
    privacyPolicyUrl: `${server.url}/privacy`,
  });
});

describe.each(['/privacy', '/delete-account'])('%s', path => {
  test('has security headers', async () => {
    expect((await fetchPage(path)).headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringMatching(
        /default-src 'none'.*frame-ancestors 'none'/,
      ),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
    });
  });

  test.each([
    ['', 'sv, de;q=0.5, ko-KR;q=0.8', 'ko'],
    ['?lang=pt', 'ko', 'pt-BR'],
    ['?lang=%3Cb%3E&lang=sv', 'ja', 'ja'],
    ['?lang=', ';;, q=', 'en'],
  ])(
    'with "%s" and Accept-Language "%s" is in %s',
    async (query, header, language) => {
      const { html } = await fetchPage(path + query, {
        headers: { 'accept-language': header },
      });
      expect(html).toContain(`<html lang='${language}'>`);
    },
  );

  test('escapes the operator name', async () => {
    server.config.operatorName = MARKUP;
    const { html } = await fetchPage(path);
    expect(html).toContain('&lt;script&gt;');
    expect(html).not.toContain('<script>');
  });
});

test('/privacy lists the data categories of the consent and the retention periods', async () => {
  const { html } = await fetchPage('/privacy');
  for (const { purpose } of listConsentDataCategories(
    getZoneFormatter('UTC'),
  )) {
    expect(html).toContain(purpose);
  }
  expect(html.match(/\d+(?= days)/g).map(Number)).toEqual([
    30, 37, 97, 7, 45, 400,
  ]);
});

describe('POST /delete-account', () => {
  test('escapes a rejected number', async () => {
    const { status, html } = await submitForm({ phoneE164: MARKUP });
    expect(status).toBe(400);
    expect(html).toContain('&quot;&#x27;&gt;&lt;script&gt;');
  });

  test('gives the same response to a number with and without an account', async () => {
    const { status, html } = await submitForm();
    await createMonitoredUser(server);
    expect(await submitForm()).toMatchObject({ status, html });
  });

  test('shares the limit on codes with sign-in', async () => {
    await requestCode(server);
    expect(await countStatuses(5, () => submitForm())).toEqual({
      200: 4,
      429: 1,
    });
    expect((await submitForm()).headers['retry-after']).toBe('3600');
  });

  test('deletes nothing after 5 wrong codes', async () => {
    const client = await createMonitoredUser(server);
    const code = await requestCode(server);
    await countStatuses(5, () => submitForm({ code: getWrongCode(code) }));
    expect((await submitForm({ code })).status).toBe(429);
    expect((await client.getBody('/cycle')).state).toBe('Active');
  });

  test('reports that the verified number has no account', async () => {
    const { html } = await submitForm({ code: await requestCode(server) });
    expect(html).toContain('This number has no account');
  });

  test('reports no error for a form that is submitted twice', async () => {
    await createMonitoredUser(server);
    const code = await requestCode(server);
    await submitForm({ code });
    const { status, html } = await submitForm({ code });
    expect(status).toBe(200);
    expect(html).toContain('may already be deleted');
  });

  test('shows the form again after a database error, and the code still works', async () => {
    await createMonitoredUser(server);
    const code = await requestCode(server);
    const { status, html } = await withConstraint(
      server.db,
      'users',
      'phone_e164 IS NOT NULL',
      () => submitForm({ code }),
    );
    expect(status).toBe(500);
    expect(html).toContain('Something went wrong');
    expect((await submitForm({ code })).html).toContain(
      'Your account is deleted',
    );
  });
});
