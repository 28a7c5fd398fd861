import { changePhoneNumber } from '../../src/application/commands/account.js';
import { selectUser } from '../../src/application/store/selectors/account.js';
import { syncAccount } from '../../src/application/sync/syncAccount.js';
import {
  createResponseGate,
  interceptRoute,
  NETWORK_FAULTS,
} from '../../test/app/networkFaults.js';
import { setUpMonitoredAccount } from '../../test/app/testPhone.js';
import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { requestCode } from '../../test/support/testClient.js';
import { waitUntil } from '../../test/support/waitUntil.js';

const NEW_PHONE = '+12015550188';

const server = setUpTestServer();
const { phone } = setUpMonitoredAccount(server);

test('a sync keeps the identity of an unchanged user', async () => {
  const user = phone.select(selectUser);
  await phone.dispatch(syncAccount());
  expect(phone.select(selectUser)).toBe(user);
});

test('a late GET /account response does not revert a changed number', async () => {
  const code = await requestCode(server, NEW_PHONE);
  const gate = createResponseGate();
  phone.fetch = interceptRoute('GET /account', gate.fetch);
  const sync = phone.dispatch(syncAccount());
  await waitUntil(() => gate.responseCount);

  phone.fetch = interceptRoute('GET /account', NETWORK_FAULTS.connectionError);
  const change = phone.dispatch(changePhoneNumber(NEW_PHONE, code));
  await waitUntil(() => phone.select(selectUser).phoneE164 === NEW_PHONE);
  gate.release();
  await Promise.all([sync, change]);
  expect(phone.select(selectUser).phoneE164).toBe(NEW_PHONE);
});
