import { isSupportedCountry } from '@stillwell/domain';

import {
  createCountSchema,
  parseLowerCaseList,
  STRING,
} from './variableTypes.js';

export const ACCOUNT_VARIABLES = {
  OPERATOR_NAME: { ...STRING, maxLength: 200 },
  SIGN_UP_COUNTRIES: STRING,
  SMS_LIMIT_PER_IP_PER_HOUR: createCountSchema(100),
  SMS_LIMIT_PER_DAY: createCountSchema(10_000),
};

const parseCountry = text => {
  const country = text.toUpperCase();
  if (!isSupportedCountry(country)) {
    throw new Error(
      `"${country}" is not an ISO 3166-1 alpha-2 code, such as GB or KR`,
    );
  }
  return country;
};

export const readAccountConfig = readVariable => ({
  operatorName:
    readVariable('OPERATOR_NAME') ??
    readVariable('PUBLIC_URL', url => new URL(url).hostname),
  signUpCountries:
    readVariable('SIGN_UP_COUNTRIES', text =>
      parseLowerCaseList(text).map(parseCountry),
    ) ?? null,
  smsLimitPerIpPerHour: readVariable('SMS_LIMIT_PER_IP_PER_HOUR'),
  smsLimitPerDay: readVariable('SMS_LIMIT_PER_DAY'),
});
