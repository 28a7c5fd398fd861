import {
  requestSignInCode,
  signIn,
} from '../../../src/application/commands/auth.js';
import { signOutLocally } from '../../../src/application/sync/localAccount.js';
import { NEW_USER_PHONE, SET_UP_USER_PHONE } from '../../testLogins.js';
import { CommandButton, Section } from './controls.js';

const LOGINS = {
  'New user': NEW_USER_PHONE,
  'Fully set up': SET_UP_USER_PHONE,
};

const LoginSection = ({ device, store, refreshServerState, resetAll }) => {
  const signInAs = async phoneE164 => {
    await store.dispatch(requestSignInCode(phoneE164));
    await store.dispatch(signOutLocally());
    await refreshServerState();
    const { text } = device
      .getState()
      .server.smsAttempts.findLast(({ to }) => to === phoneE164);
    await store.dispatch(signIn(phoneE164, text));
  };
  return (
    <Section title="Test logins">
      {Object.entries(LOGINS).map(([label, phoneE164]) => (
        <div key={phoneE164}>
          <CommandButton label={label} action={() => signInAs(phoneE164)} />{' '}
          {phoneE164}
        </div>
      ))}
      <p>
        <small>
          Or type any number into the app. Its code arrives in the SMS inbox.
        </small>
      </p>
      <CommandButton label="Reset" action={resetAll} />{' '}
      <small>Erases all data and resets the clock.</small>
    </Section>
  );
};

export default LoginSection;
