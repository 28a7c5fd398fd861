import { defineMessages } from '@formatjs/intl';

export const PRIVACY_MESSAGES = defineMessages({
  title: {
    id: 'privacyPage.title',
    defaultMessage: 'Stillwell privacy policy',
  },
  introduction: {
    id: 'privacyPage.introduction',
    defaultMessage:
      'Stillwell texts the contacts you choose if you miss a check-in. {operatorName} is responsible for your data, and uses it with your consent.',
  },
  dataHeading: {
    id: 'privacyPage.dataHeading',
    defaultMessage: 'What we store',
  },
  technicalData: {
    id: 'privacyPage.technicalData',
    defaultMessage:
      'We also keep a record of your consent, of the phones that are signed in and of the texts that we send. To prevent misuse, we count requests by phone number and internet address for up to a day, in a coded form.',
  },
  notCollected: {
    id: 'privacyPage.notCollected',
    defaultMessage:
      'We do not track your location. Your address book stays on your phone, except for the contacts you choose. We show no advertising, use no cookies and do not sell data.',
  },
  recipientsHeading: {
    id: 'privacyPage.recipientsHeading',
    defaultMessage: 'Who receives it',
  },
  contactRecipients: {
    id: 'privacyPage.contactRecipients',
    defaultMessage:
      'Your contacts get your sender name and phone number when you add them. If you miss a check-in, they get your message and the time of your last check-in. Unless you turn it off, they also get the time of your next one.',
  },
  serviceRecipients: {
    id: 'privacyPage.serviceRecipients',
    defaultMessage:
      "Our text message provider and the phone companies carry each text, with its phone number. Reminders for an iPhone may pass through Apple's notification service.",
  },
  retentionHeading: {
    id: 'privacyPage.retentionHeading',
    defaultMessage: 'How long we keep it',
  },
  withdrawalRetention: {
    id: 'privacyPage.withdrawalRetention',
    defaultMessage:
      'If you withdraw your consent, we erase your contacts, your message and our copies of the texts at once.',
  },
  deletionRetention: {
    id: 'privacyPage.deletionRetention',
    defaultMessage:
      'If you delete your account, we erase it within an hour, and from our backups within {dayCount, plural, one {# day} other {# days}}.',
  },
  eventRetention: {
    id: 'privacyPage.eventRetention',
    defaultMessage:
      'We keep the entries that History shows. An entry that no longer shows there is erased within {dayCount, plural, one {# day} other {# days}}.',
    description: 'History is the name of a screen in the app.',
  },
  deliveryRetention: {
    id: 'privacyPage.deliveryRetention',
    defaultMessage:
      'Our record of a text is erased within {dayCount, plural, one {# day} other {# days}}.',
  },
  failureRetention: {
    id: 'privacyPage.failureRetention',
    defaultMessage:
      'If a text to a contact fails, we keep the time and result of the latest one for longer, so that the app can show whether they can be reached.',
  },
  codeRetention: {
    id: 'privacyPage.codeRetention',
    defaultMessage:
      'A sign-in code is erased after {minuteCount, plural, one {# minute} other {# minutes}}.',
  },
  unconsentedRetention: {
    id: 'privacyPage.unconsentedRetention',
    defaultMessage:
      'If you sign in and never give your consent, we erase the account after {dayCount, plural, one {# day} other {# days}}.',
  },
  dormantRetention: {
    id: 'privacyPage.dormantRetention',
    defaultMessage:
      'Phone numbers can pass to new owners. So if no phone has used your account for {dayCount, plural, one {# day} other {# days}}, a new sign-in erases it and starts an empty one.',
  },
  abandonedRetention: {
    id: 'privacyPage.abandonedRetention',
    defaultMessage:
      'An account that no phone has used for {dayCount, plural, one {# day} other {# days}} is erased.',
  },
  outageRetention: {
    id: 'privacyPage.outageRetention',
    defaultMessage:
      'If our service is down, these periods can be longer by that time.',
  },
  contactRightsHeading: {
    id: 'privacyPage.contactRightsHeading',
    defaultMessage: 'If someone added you as a contact',
  },
  contactData: {
    id: 'privacyPage.contactData',
    defaultMessage:
      'We store your phone number and the name that this person gave you, so that we can tell you if they miss a check-in. We text you when you are added, when they miss a check-in and when they check in again. Replies are not read.',
  },
  contactRights: {
    id: 'privacyPage.contactRights',
    defaultMessage:
      'You may ask what we store about you, have it corrected, or be removed. Ask the person who added you, or contact {supportContact}',
  },
  contactBlock: {
    id: 'privacyPage.contactBlock',
    defaultMessage:
      'If you ask us to remove you, we take your number off every list, and nobody can add it again. For that, we keep a coded form of your number until you ask us to allow it again.',
  },
  userRightsHeading: {
    id: 'privacyPage.userRightsHeading',
    defaultMessage: 'Your rights',
  },
  userControls: {
    id: 'privacyPage.userControls',
    defaultMessage:
      'In the app, you can see and change your data, withdraw your consent and delete your account at any time.',
  },
  userRights: {
    id: 'privacyPage.userRights',
    defaultMessage:
      'You may complain to your data protection authority. For a copy of your data, or to close the account of a relative who has died, contact {supportContact}',
  },
  deletionLink: {
    id: 'privacyPage.deletionLink',
    defaultMessage: 'Delete your account without the app',
  },
});
