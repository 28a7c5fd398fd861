import { SET_UP_USER_CONTACTS } from '../../../dev/testLogins.js';
import { advanceToLastStep } from './setup.js';

export const sendCheckIn = async app => {
  const { serverTime } = await app.fetchResource('/cycle');
  await app.sendMutation('POST /checkins', {
    at: serverTime,
    source: 'app',
  });
};

const prepareAccount = async (app, panel) => {
  await panel.pressButton('New user');
  await app.expectTitle('Your consent');
  const { version } = await app.fetchResource('/consent');
  await app.sendMutation('POST /consent', {
    version,
    processingAgreed: true,
    smsAgreed: true,
  });
  await app.sendMutation('PATCH /settings', { senderName: 'Mina' });
  await app.sendMutation('POST /contacts', SET_UP_USER_CONTACTS[0]);
};

/** Opens Home by pressing Start in Setup. */
export const startNewAccount = async (app, panel) => {
  await prepareAccount(app, panel);
  await app.root.page().reload();
  await advanceToLastStep(app);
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
