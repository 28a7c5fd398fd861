// Each function returns the template name and values of one step of the deletion.
import { getPhoneNumberDetails, RETENTION_DAYS } from '@stillwell/domain';
import { formatError } from '@stillwell/i18n';

import { PHONE_INPUT } from '../lib/schemas.js';
import { listCountryOptions } from './countries.js';
import { DELETION_MESSAGES as MESSAGES } from './deleteAccountMessages.js';

const buildPrivacyLink = ({ formatMessage }) => ({
  path: 'privacy',
  label: formatMessage(MESSAGES.privacyLink),
});

const buildFormView = ({ phoneE164, error }, formatter) => ({
  phoneE164,
  maxInputLength: PHONE_INPUT.maxLength,
  warning: formatter.formatMessage(MESSAGES.warning),
  isInputInvalid: Boolean(error?.field),
  errorText: error && formatError(error, formatter),
  link: buildPrivacyLink(formatter),
});

/** `form` is {country, phoneE164, error}, where `phoneE164` is the text as typed. */
export const buildNumberFormView = (form, formatter) => {
  const { formatMessage, language } = formatter;
  return {
    ...buildFormView(form, formatter),
    template: 'numberForm',
    title: formatMessage(MESSAGES.title),
    introduction: formatMessage(MESSAGES.numberIntroduction),
    countryLabel: formatMessage(MESSAGES.countryLabel),
    countryOptions: listCountryOptions(language, form.country),
    numberLabel: formatMessage(MESSAGES.numberLabel),
    submitLabel: formatMessage(MESSAGES.sendCode),
  };
};

/** `form` is {phoneE164, error}. */
export const buildCodeFormView = (form, formatter) => {
  const { formatMessage } = formatter;
  const { formattedNumber } = getPhoneNumberDetails(form.phoneE164);
  return {
    ...buildFormView(form, formatter),
    template: 'codeForm',
    title: formatMessage(MESSAGES.codeTitle),
    introduction: formatMessage(MESSAGES.codeIntroduction, {
      phoneNumber: formattedNumber.replaceAll(' ', '\u00a0'),
    }),
    codeLabel: formatMessage(MESSAGES.codeLabel),
    submitLabel: formatMessage(MESSAGES.confirm),
    link: { path: 'delete-account', label: formatMessage(MESSAGES.restart) },
  };
};

export const buildResultView = (isDeleted, formatter) => {
  const [title, text] = isDeleted
    ? [MESSAGES.deletedTitle, MESSAGES.deletedText]
    : [MESSAGES.noAccountTitle, MESSAGES.noAccountText];
  return {
    template: 'result',
    title: formatter.formatMessage(title),
    text: formatter.formatMessage(text, { dayCount: RETENTION_DAYS.backup }),
    link: buildPrivacyLink(formatter),
  };
};
