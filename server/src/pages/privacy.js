import {
  listConsentDataCategories,
  PURGE_INTERVAL_DAYS,
  RETENTION_DAYS,
  SIGN_IN_CODE_VALIDITY_MIN,
} from '@stillwell/domain';

import { PRIVACY_MESSAGES as MESSAGES } from './privacyMessages.js';

const RETENTION_MESSAGES = [
  [MESSAGES.withdrawalRetention],
  [MESSAGES.deletionRetention, { dayCount: RETENTION_DAYS.backup }],
  [
    MESSAGES.eventRetention,
    { dayCount: RETENTION_DAYS.event + PURGE_INTERVAL_DAYS },
  ],
  [
    MESSAGES.deliveryRetention,
    { dayCount: RETENTION_DAYS.delivery + PURGE_INTERVAL_DAYS },
  ],
  [MESSAGES.failureRetention],
  [MESSAGES.codeRetention, { minuteCount: SIGN_IN_CODE_VALIDITY_MIN }],
  [
    MESSAGES.unconsentedRetention,
    { dayCount: RETENTION_DAYS.unconsentedAccount },
  ],
  [MESSAGES.dormantRetention, { dayCount: RETENTION_DAYS.dormantAccount }],
  [MESSAGES.abandonedRetention, { dayCount: RETENTION_DAYS.abandonedAccount }],
  [MESSAGES.outageRetention],
];

/** Returns the template name and values of the privacy policy. */
export const buildPrivacyView = (
  { operatorName, supportContact },
  formatter,
) => {
  const formatText = message =>
    formatter.formatMessage(message, { operatorName, supportContact });
  const buildSection = (heading, ...paragraphs) => ({
    heading: formatText(heading),
    paragraphs: paragraphs.map(formatText),
  });
  return {
    template: 'privacy',
    title: formatText(MESSAGES.title),
    introduction: formatText(MESSAGES.introduction),
    sections: [
      {
        ...buildSection(
          MESSAGES.dataHeading,
          MESSAGES.technicalData,
          MESSAGES.notCollected,
        ),
        dataCategories: listConsentDataCategories(formatter),
      },
      buildSection(
        MESSAGES.recipientsHeading,
        MESSAGES.contactRecipients,
        MESSAGES.serviceRecipients,
      ),
      {
        ...buildSection(MESSAGES.retentionHeading),
        listItems: RETENTION_MESSAGES.map(([message, values]) =>
          formatter.formatMessage(message, values),
        ),
      },
      buildSection(
        MESSAGES.contactRightsHeading,
        MESSAGES.contactData,
        MESSAGES.contactRights,
        MESSAGES.contactBlock,
      ),
      buildSection(
        MESSAGES.userRightsHeading,
        MESSAGES.userControls,
        MESSAGES.userRights,
      ),
    ],
    link: { path: 'delete-account', label: formatText(MESSAGES.deletionLink) },
  };
};
