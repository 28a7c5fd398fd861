// Runs the test server for a parent process, which sends {id, name, args}.
import * as testClient from '../support/testClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
let otherDevice;

const COMMANDS = {
  reset: async () => {
    await server.reset();
    return server.clock.now();
  },
  createMonitoredUser: async () => {
    otherDevice = await testClient.createMonitoredUser(server);
  },
  createConsentedUser: async () => {
    otherDevice = await testClient.createConsentedUser(server);
  },
  requestCode: () => testClient.requestCode(server),
  createTokens: async () => {
    const client = await testClient.signIn(server);
    const widgetClient = await testClient.createWidgetClient(server, client);
    return {
      accountId: client.user.id,
      signInToken: client.token,
      widgetToken: widgetClient.token,
    };
  },
  sendFromOtherDevice: async (method, path, body) =>
    (await otherDevice.sendRequest(method, path, body)).body,
  setTime: time => server.clock.setTime(time),
  setConsentVersion: consentVersion => {
    server.config.consentVersion = consentVersion;
  },
  runScheduler: server.runScheduler,
  listContactTexts: () =>
    server.smsSender.listTexts(testClient.CONTACT_PHONES[0]),
  drainPushes: server.pushGateway.drainQueue,
};

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await COMMANDS[name](...args) });
  } catch (error) {
    process.send({ id, errorStack: error.stack });
  }
});
process.on('disconnect', server.close);
process.send({ url: server.url });
