import { Section } from './controls.js';

const ActivitySection = ({ state }) => (
  <Section title="Phone activity">
    <ul>
      <li>Vibrations: {state.vibrationCount}</li>
      {state.sharedText && <li>Share sheet: {state.sharedText}</li>}
      {state.dialedNumbers.map((phoneE164, index) => (
        <li key={index}>Dialed {phoneE164}</li>
      ))}
      {state.openedUrls.map((url, index) => (
        <li key={index}>
          Opened{' '}
          <a href={url} target="_blank" rel="noreferrer">
            {url}
          </a>
        </li>
      ))}
      {state.loggedErrors.map(({ context, message }, index) => (
        <li key={index}>
          Logged {context}: {message}
        </li>
      ))}
    </ul>
  </Section>
);

export default ActivitySection;
