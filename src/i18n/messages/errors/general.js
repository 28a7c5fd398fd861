import { defineMessages } from '@formatjs/intl';

export const GENERAL_ERROR_MESSAGES = defineMessages({
  unexpected: {
    id: 'error.unexpected',
    defaultMessage: 'Something went wrong. Please try again.',
  },
  unreachable: {
    id: 'error.unreachable',
    defaultMessage: 'We could not reach Stillwell. Check your connection.',
  },
  unconfirmed: {
    id: 'error.unconfirmed',
    defaultMessage:
      'We could not confirm this change. Check your connection and try again.',
  },
  storageUnavailable: {
    id: 'error.storageUnavailable',
    defaultMessage:
      'Stillwell could not open its data on this phone. Please try again.',
  },
  smsUnavailable: {
    id: 'error.smsUnavailable',
    defaultMessage: 'We could not send the text just now.',
  },
  overloaded: {
    id: 'error.overloaded',
    defaultMessage: 'Stillwell is very busy. Please try again in a moment.',
  },
  notFound: {
    id: 'error.notFound',
    defaultMessage: 'This is no longer on your account.',
  },
  rateLimited: {
    id: 'error.rateLimited',
    defaultMessage:
      '{waitUnit, select, hour {{waitCount, plural, one {Too many tries. Please wait # hour.} other {Too many tries. Please wait # hours.}}} other {{waitCount, plural, one {Too many tries. Please wait # minute.} other {Too many tries. Please wait # minutes.}}}}',
  },
});
