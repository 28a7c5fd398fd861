import { parseSignInCode } from '@stillwell/domain';

export const SIGN_UP_PHONE = '+12015550177';

/** Requests a code for SIGN_UP_PHONE on Welcome. */
export const requestCode = async app => {
  await app.getField('Your mobile number').fill('(201) 555-0177');
  await app.pressButton('Text me a code');
};

/** Returns the code in the latest SMS to `phoneE164`. */
export const readCode = async (panel, phoneE164 = SIGN_UP_PHONE) =>
  parseSignInCode(
    await panel.getSms(phoneE164).first().locator('p').innerText(),
  );

export const submitCode = async (app, code) => {
  await app.getField('Code').fill(code);
  await app.pressButton('Sign in');
};
