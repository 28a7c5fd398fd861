import { createCountSchema } from './variableTypes.js';

export const ACCOUNT_VARIABLES = {
  SMS_LIMIT_PER_IP_PER_HOUR: createCountSchema(100),
  SMS_LIMIT_PER_DAY: createCountSchema(10_000),
};

export const readAccountConfig = read => ({
  smsLimitPerIpPerHour: read('SMS_LIMIT_PER_IP_PER_HOUR'),
  smsLimitPerDay: read('SMS_LIMIT_PER_DAY'),
});
