export const SIGN_UP_PHONE = '+12015550177';

/** Requests a code for SIGN_UP_PHONE on Welcome. */
export const requestCode = async app => {
  await app.getField('Your mobile number').fill('(201) 555-0177');
  await app.pressButton('Text me a code');
};

/** Returns the code in the latest SMS to SIGN_UP_PHONE. */
export const readCode = async panel => {
  const sms = panel.getSms(SIGN_UP_PHONE, 'sign-in code').first();
  return (await sms.locator('p').innerText()).match(/\d{6}/)[0];
};

export const submitCode = async (app, code) => {
  await app.getField('Code').fill(code);
  await app.pressButton('Sign in');
};
