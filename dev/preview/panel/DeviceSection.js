import { Checkbox, Section } from './controls.js';

const LABELS_BY_KEY = {
  isAppActive: 'App open',
  isTextLarge: '200% text',
  isContactsPermissionGranted: 'Contacts permission',
  isPermissionGranted: 'Notification permission',
  isChannelEnabled: 'Reminder channel',
  isExactAlarmAllowed: 'Exact alarms',
  isBatteryUnrestricted: 'Unrestricted battery',
};

const DeviceSection = ({ device, state }) => (
  <Section title="Phone">
    <Checkbox
      label="Offline"
      isChecked={!state.isOnline}
      onChange={isOffline => device.setState({ isOnline: !isOffline })}
    />
    {Object.entries(LABELS_BY_KEY).map(([key, label]) => (
      <Checkbox
        key={key}
        label={label}
        isChecked={state[key]}
        onChange={value => device.setState({ [key]: value })}
      />
    ))}
    {state.sharedText && <p>Share sheet: {state.sharedText}</p>}
  </Section>
);

export default DeviceSection;
