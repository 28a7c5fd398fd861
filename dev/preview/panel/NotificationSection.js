import { CommandButton, Section } from './controls.js';

const NotificationSection = ({ adapters: { pushGateway }, state }) => (
  <Section title="Notifications">
    <small>{state.scheduledReminders.length} scheduled on the phone.</small>
    <ul>
      {state.displayedNotifications.map(notification => (
        <li key={notification.id}>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
          {notification.kind && (
            <CommandButton
              label="I'm OK"
              action={() => pushGateway.pressAction(notification, 'checkIn')}
            />
          )}
          {notification.snoozeAllowed && (
            <CommandButton
              label="Snooze 1 hour"
              action={() => pushGateway.pressAction(notification, 'snooze')}
            />
          )}
        </li>
      ))}
    </ul>
  </Section>
);

export default NotificationSection;
