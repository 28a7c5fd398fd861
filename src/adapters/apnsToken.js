import PushNotificationIOS from '@react-native-community/push-notification-ios';

// iOS calls neither listener while APNs is unreachable.
const REGISTRATION_TIMEOUT_MS = 3000;

/**
 * Resolves to the APNs device token, or to null if registration fails or times
 * out. Shows the permission prompt if the permission is undetermined.
 */
export const requestApnsToken = () =>
  new Promise(resolve => {
    const settleRequest = pushToken => {
      clearTimeout(timeoutId);
      PushNotificationIOS.removeEventListener('register');
      PushNotificationIOS.removeEventListener('registrationError');
      resolve(pushToken);
    };
    const failRequest = () => settleRequest(null);
    const timeoutId = setTimeout(failRequest, REGISTRATION_TIMEOUT_MS);

    PushNotificationIOS.addEventListener('register', settleRequest);
    PushNotificationIOS.addEventListener('registrationError', failRequest);
    // This is the library's only call to registerForRemoteNotifications.
    PushNotificationIOS.requestPermissions().catch(failRequest);
  });
