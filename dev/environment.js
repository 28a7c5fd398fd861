/** The required server variables, for a server that is given a fake SmsSender. */
export const DEV_ENVIRONMENT = {
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  PUBLIC_URL: 'http://127.0.0.1',
  SUPPORT_CONTACT: 'support@example.com',
  SMS_GATEWAY_URL: 'http://sms-gateway.invalid/?to={to}&text={text}',
  SMS_GATEWAY_SUCCESS_PATTERN: '^',
};
