import { giveConsent } from '../../server/src/application/account/consent.js';
import { updateSettings } from '../../server/src/application/account/settings.js';
import {
  createUser,
  findUserByNumber,
} from '../../server/src/application/account/users.js';
import { addContact } from '../../server/src/application/contacts/contacts.js';
import { recordCheckIn } from '../../server/src/application/cycle/checkIns.js';
import {
  SET_UP_USER_CONTACTS,
  SET_UP_USER_PHONE,
  SET_UP_USER_SETTINGS,
} from '../testLogins.js';

/** Creates the fully set-up test login, unless it exists. */
export const seedSetUpUser = async (context, ipAddress) => {
  const { db, clock, config } = context;
  if (await findUserByNumber(db, SET_UP_USER_PHONE)) {
    return;
  }
  const id = await createUser(
    db,
    { phoneE164: SET_UP_USER_PHONE },
    clock.now(),
  );
  await giveConsent(context, id, {
    version: config.consentVersion,
    processingAgreed: true,
    smsAgreed: true,
  });
  await updateSettings(context, id, SET_UP_USER_SETTINGS);
  for (const contact of SET_UP_USER_CONTACTS) {
    await addContact(context, id, contact, ipAddress);
  }
  await recordCheckIn(context, id, { at: clock.now(), source: 'app' });
};
