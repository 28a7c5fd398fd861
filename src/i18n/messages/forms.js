import { defineMessages } from '@formatjs/intl';

export const FORM_MESSAGES = defineMessages({
  mayNotReceiveTexts: {
    id: 'form.mayNotReceiveTexts',
    defaultMessage: 'This number may not receive texts.',
  },
  requestCode: { id: 'form.requestCode', defaultMessage: 'Text me a code' },
  save: { id: 'form.save', defaultMessage: 'Save' },
});
