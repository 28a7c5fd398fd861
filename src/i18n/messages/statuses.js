export const STATE_LABELS = {
  Active: 'Active',
  Due: 'Due',
  InGrace: 'In grace',
  Alerted: 'Alerted',
  Paused: 'Paused',
};

// "Sent" means only that the gateway accepted the text.
const SMS_STATUS_WORDS = {
  queued: 'still sending',
  sent: 'sent, arrival not confirmed',
  delivered: 'delivered',
  failed: 'did not get through',
};

export const describeSmsStatus = status => SMS_STATUS_WORDS[status];
