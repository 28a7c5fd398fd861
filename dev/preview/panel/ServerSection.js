import { SET_UP_USER_CONTACTS } from '../../testLogins.js';
import { CommandButton, Section } from './controls.js';

const ServerSection = ({ state: { server }, sendCommand }) => {
  const phoneNumbers = new Set([
    ...SET_UP_USER_CONTACTS.map(({ phoneE164 }) => phoneE164),
    ...server.smsAttempts.map(({ to }) => to),
  ]);
  return (
    <Section title="Gateway and operator">
      <ul>
        {[...phoneNumbers].map(phoneE164 => {
          const isFailing = server.failingNumbers.includes(phoneE164);
          return (
            <li key={phoneE164}>
              {phoneE164}{' '}
              <CommandButton
                label={isFailing ? 'Restore SMS' : 'Fail SMS'}
                action={() =>
                  sendCommand('/dev/set-sms-failure', {
                    phoneE164,
                    isFailing: !isFailing,
                  })
                }
              />
              <CommandButton
                label="Block"
                action={() => sendCommand('/dev/block-number', { phoneE164 })}
              />
            </li>
          );
        })}
      </ul>
      <CommandButton
        label="Change consent version"
        action={() => sendCommand('/dev/change-consent-version')}
      />
    </Section>
  );
};

export default ServerSection;
