// The fixed wording stays within GSM-7: any other character would cut an SMS
// segment from 160 characters to 70.
import { formatZonedTime } from './localTime.js';

export const buildAlertText = (
  { senderName, messageBody },
  lastCheckInAt,
  getUtcOffsetMin,
) =>
  `[${senderName}] ${messageBody} (Last check-in: ${formatZonedTime(lastCheckInAt, getUtcOffsetMin)})`;

export const buildTestText = (settings, lastCheckInAt, getUtcOffsetMin) =>
  `TEST, no action needed. ${buildAlertText(settings, lastCheckInAt, getUtcOffsetMin)}`;

export const buildRecoveryText = ({ senderName }, checkInAt, getUtcOffsetMin) =>
  `[${senderName}] All is well. I checked in on ${formatZonedTime(checkInAt, getUtcOffsetMin)}.`;

export const buildNoticeText = ({ senderName }, supportContact) =>
  `${senderName} added you as an emergency contact on Stillwell. We will text you only if they miss a check-in. ` +
  `Replies are not read. To be removed, ask ${senderName} or contact ${supportContact}`;

export const buildSignInCodeText = (code, validityMin) =>
  `${code} is your Stillwell sign-in code. It expires in ${validityMin} minutes. Do not share it.`;

export const CONSENT_OUTDATED_TEXT =
  'Stillwell has stopped monitoring because its privacy terms changed. Your contacts will not be texted. Open the app and give your consent to start again.';

export const LAST_CONTACT_REMOVED_TEXT =
  'Stillwell has stopped monitoring because your only contact asked to be removed. Open the app and add a contact to start again.';
