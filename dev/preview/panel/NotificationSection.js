import { listActionIds } from '../../../src/adapters/notificationContent.js';
import { CommandButton, Section } from './controls.js';

const NotificationSection = ({ adapters: { pushGateway }, state }) => (
  <Section title="Notifications">
    <small>{state.scheduledReminders.length} scheduled on the phone.</small>
    <ul>
      {state.displayedNotifications.map(notification => (
        <li key={notification.id}>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
          {notification.kind &&
            state.notificationLabels &&
            listActionIds(notification).map(actionId => (
              <CommandButton
                key={actionId}
                label={state.notificationLabels[actionId]}
                action={() => pushGateway.pressAction(notification, actionId)}
              />
            ))}
        </li>
      ))}
    </ul>
  </Section>
);

export default NotificationSection;
