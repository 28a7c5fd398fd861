import { startTransition, useOptimistic } from 'react';

import { SET_UP_USER_CONTACTS } from '../../testLogins.js';
import { Checkbox, CommandButton, Section } from './controls.js';

/** A checkbox for server state, which shows the new value while `action` runs. */
const CommandCheckbox = ({ label, isChecked, action }) => {
  const [isOptimisticallyChecked, setOptimisticValue] =
    useOptimistic(isChecked);
  const handleChange = value =>
    startTransition(() => {
      setOptimisticValue(value);
      return action(value);
    });
  return (
    <Checkbox
      label={label}
      isChecked={isOptimisticallyChecked}
      onChange={handleChange}
    />
  );
};

const ServerSection = ({ state: { server }, sendCommand }) => {
  const phoneNumbers = new Set([
    ...SET_UP_USER_CONTACTS.map(({ phoneE164 }) => phoneE164),
    ...server.smsAttempts.map(({ to }) => to),
  ]);
  return (
    <Section title="Gateway and operator">
      <CommandCheckbox
        label="Server down"
        isChecked={server.isServerDown}
        action={isDown => sendCommand('/dev/set-server-down', { isDown })}
      />
      <CommandCheckbox
        label="Gateway down"
        isChecked={server.isGatewayDown}
        action={isDown => sendCommand('/dev/set-gateway-down', { isDown })}
      />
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
