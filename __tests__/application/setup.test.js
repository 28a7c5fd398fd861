import { completeSetup } from '../../src/application/commands/setup.js';
import { selectPhase } from '../../src/application/store/selectors/account.js';
import { selectHasUnconfirmedChange } from '../../src/application/store/selectors/cycle.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  interceptRoute,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { createSignedInPhone } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import {
  CONTACT_PHONES,
  createConsentedUser,
} from '../../test/support/testClient.js';

const server = setUpTestServer();

test('a Start without a response is unconfirmed until the next sync', async () => {
  const client = await createConsentedUser(server);
  await client.addContact(CONTACT_PHONES[0], 'Contact 1');
  const phone = await createSignedInPhone(server);
  const getStatus = () =>
    [selectPhase, selectHasUnconfirmedChange].map(phone.select);
  expect(getStatus()).toEqual(['setup', false]);

  phone.fetch = interceptRoute('POST /checkins', NETWORK_FAULTS.lostResponse);
  await phone.dispatch(completeSetup({ cycleHours: 24 }));
  expect(getStatus()).toEqual(['setup', true]);

  phone.fetch = fetch;
  await phone.dispatch(syncAccount());
  expect(getStatus()).toEqual(['main', false]);
});
