export const NEW_USER_PHONE = '+12015550101';
export const SET_UP_USER_PHONE = '+12015550102';

export const SET_UP_USER_SETTINGS = {
  senderName: 'Grandma',
  cycleHours: 12,
  graceHours: 1,
  sleepStartHour: 22,
  sleepEndHour: 8,
};

export const SET_UP_USER_CONTACTS = [
  { name: 'Daughter', phoneE164: '+12015550121' },
  { name: 'Neighbour', phoneE164: '+12015550131' },
];
