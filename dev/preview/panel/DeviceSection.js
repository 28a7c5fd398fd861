import { Checkbox, OverrideSelect, Section } from './controls.js';

// A checkbox with `isInverted` is checked while its key is false.
const CHECKBOXES = [
  { key: 'isOnline', label: 'Offline', isInverted: true },
  { key: 'isAppActive', label: 'App open' },
  { key: 'isTextLarge', label: '200% text' },
  { key: 'isContactsPermissionGranted', label: 'Contacts permission' },
  { key: 'isPermissionGranted', label: 'Notification permission' },
  { key: 'isChannelEnabled', label: 'Reminder channel' },
  { key: 'isAudible', label: 'Silenced reminders', isInverted: true },
  { key: 'isExactAlarmAllowed', label: 'Exact alarms' },
  {
    key: 'isBackgroundAllowed',
    label: 'Restricted battery use',
    isInverted: true,
  },
  { key: 'isBatteryUnrestricted', label: 'Unrestricted battery' },
];

const SELECTS = [
  {
    key: 'timeZone',
    label: 'Time zone',
    options: [
      'America/Los_Angeles',
      'America/New_York',
      'America/St_Johns',
      'America/Sao_Paulo',
      'Europe/London',
      'Europe/Berlin',
      'Asia/Kolkata',
      'Asia/Seoul',
      'Pacific/Auckland',
      'GMT+09:00',
    ],
  },
  {
    key: 'locale',
    label: 'Language',
    // The last one has no catalog.
    options: [
      'en-US',
      'en-GB',
      'ko-KR',
      'ja-JP',
      'zh-Hans-CN',
      'es-ES',
      'de-DE',
      'fr-FR',
      'it-IT',
      'pt-BR',
      'nl-NL',
    ],
  },
  { key: 'hourCycle', label: 'Clock format', options: ['h12', 'h23'] },
];

const DeviceSection = ({ device, state }) => (
  <Section title="Phone">
    {CHECKBOXES.map(({ key, label, isInverted = false }) => (
      <Checkbox
        key={key}
        label={label}
        isChecked={state[key] !== isInverted}
        onChange={isChecked =>
          device.setState({ [key]: isChecked !== isInverted })
        }
      />
    ))}
    {SELECTS.map(({ key, label, options }) => (
      <OverrideSelect
        key={key}
        label={label}
        options={options}
        value={state[key]}
        onChange={value => device.setState({ [key]: value })}
      />
    ))}
  </Section>
);

export default DeviceSection;
