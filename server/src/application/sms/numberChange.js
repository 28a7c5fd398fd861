import { replaceNumberInText } from '@stillwell/domain';
import { isNotNull } from 'drizzle-orm';

import { deliveries } from '../../db/schema.js';
import {
  lockUserDeliveries,
  saveDeliveries,
  truncateSmsText,
} from './deliveries.js';

/** Replaces the user's old number in their outbox rows, as recipient and in the text. */
export const replaceNumberInDeliveries = async (
  tx,
  userId,
  oldPhoneE164,
  newPhoneE164,
) => {
  const rows = await lockUserDeliveries(
    tx,
    [userId],
    isNotNull(deliveries.text),
  );
  await saveDeliveries(
    tx,
    rows.map(row => ({
      ...row,
      phoneE164: row.phoneE164 === oldPhoneE164 ? newPhoneE164 : row.phoneE164,
      text: truncateSmsText(
        replaceNumberInText(row.text, oldPhoneE164, newPhoneE164),
      ),
    })),
  );
};
