// Changes an account through the API, as another client would.
import { SET_UP_USER_CONTACTS } from '../../../dev/testLogins.js';
import { expect } from './fixtures.js';

/** Sends `route`, which is "METHOD /path", with the sign-in token of `app`. */
export const sendApiRequest = async (app, route, data) => {
  const [method, path] = route.split(' ');
  const { token: signInToken } = await app.getDeviceState();
  const response = await app.root.page().request.fetch(path, {
    method,
    data,
    headers: { authorization: `Bearer ${signInToken}` },
  });
  await expect(response).toBeOK();
};

export const sendCheckIn = async app => {
  const { serverTime } = await app.fetchResource('/cycle');
  await sendApiRequest(app, 'POST /checkins', {
    at: serverTime,
    source: 'app',
  });
};

const prepareAccount = async (app, panel) => {
  await panel.pressButton('New user');
  await app.expectTitle('Your consent');
  const { version } = await app.fetchResource('/consent');
  await sendApiRequest(app, 'POST /consent', {
    version,
    processingAgreed: true,
    smsAgreed: true,
  });
  await sendApiRequest(app, 'PATCH /settings', { senderName: 'Mina' });
  await sendApiRequest(app, 'POST /contacts', SET_UP_USER_CONTACTS[0]);
};

/** Opens Home by pressing Start in Setup. */
export const startNewAccount = async (app, panel) => {
  await prepareAccount(app, panel);
  await app.root.page().reload();
  await app.pressButton('Next');
  await app.pressButton('Next');
  await app.getField('Your name (the sender)').fill('Mina');
  await app.pressButton('Start');
  await app.expectState('Active');
};

/** Opens Home for an account that release 1.0 set up, without sleep hours. */
export const startLegacyAccount = async (app, panel) => {
  await prepareAccount(app, panel);
  await sendCheckIn(app);
  await app.root.page().reload();
  await app.expectState('Active');
};
