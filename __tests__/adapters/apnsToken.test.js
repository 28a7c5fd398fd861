import {
  APNS_TOKEN,
  emitNativeEvent,
} from '../../test/native/nativeModules.js';
import { setUpGateway } from '../../test/native/pushGatewaySetup.js';

test('sends the APNs token at each registration', async () => {
  const { gateway, sendRequest } = setUpGateway('ios');
  await gateway.registerDevice('token');
  await gateway.registerDevice('token');
  expect(sendRequest).toHaveBeenCalledTimes(2);
  expect(sendRequest).toHaveBeenLastCalledWith({
    method: 'PUT',
    path: '/push-token',
    token: 'token',
    body: { deviceToken: APNS_TOKEN },
  });
});

test('does not prompt while the permission is undetermined', async () => {
  const { gateway, notifee, apns } = setUpGateway('ios');
  notifee.settings.authorizationStatus = -1;
  await gateway.registerDevice('token');
  expect(apns.requestPermissions).not.toHaveBeenCalled();
});

test.each([
  ['never responds', async () => {}],
  [
    'reports an error',
    async () =>
      emitNativeEvent('remoteNotificationRegistrationError', { code: 3000 }),
  ],
])('resolves without a request when APNs %s', async (_, requestPermissions) => {
  const { gateway, apns, sendRequest } = setUpGateway('ios');
  apns.requestPermissions.mockImplementation(requestPermissions);
  await Promise.all([
    gateway.registerDevice('token'),
    jest.advanceTimersByTimeAsync(3000),
  ]);
  expect(apns.requestPermissions).toHaveBeenCalled();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('registers no push token on Android', async () => {
  const { gateway, sendRequest } = setUpGateway('android');
  await gateway.registerDevice('token');
  expect(sendRequest).not.toHaveBeenCalled();
});
