import dayjs from 'dayjs';

import { CommandButton, Section } from './controls.js';

const RECEIPT_LABELS = {
  delivered: 'Report delivered',
  failed: 'Report failed',
};

const InboxSection = ({ state: { server }, sendCommand }) => (
  <Section title="SMS inbox">
    {server.smsAttempts.length === 0 && <small>No SMS yet.</small>}
    <ul>
      {server.smsAttempts
        .toReversed()
        .map(({ messageId, to, at, text, outcome, receiptUrl }) => (
          <li key={messageId}>
            <small>
              {outcome === 'sent' ? 'To' : 'FAILED attempt to'} {to},{' '}
              {dayjs(at).format('MMM D, h:mm A')}
            </small>
            <p>{text}</p>
            {outcome === 'sent' &&
              Object.entries(RECEIPT_LABELS).map(([status, label]) => (
                <CommandButton
                  key={status}
                  label={label}
                  action={() =>
                    sendCommand(new URL(receiptUrl).pathname, { status })
                  }
                />
              ))}
          </li>
        ))}
    </ul>
  </Section>
);

export default InboxSection;
