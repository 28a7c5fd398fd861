import { HOUR_MS, MINUTE_MS } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import { CommandButton, Section } from './controls.js';

const DURATIONS_MS = {
  '+5 min': 5 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+12 hours': 12 * HOUR_MS,
  '+24 hours': 24 * HOUR_MS,
};

const ClockSection = ({
  adapters: { clock, locale, widget },
  state,
  sendCommand,
}) => {
  const formatter = createFormatter({
    getUtcOffsetMin: locale.getUtcOffsetMin,
  });
  const advanceClock = durationMs =>
    sendCommand('/dev/advance-clock', { durationMs });

  const advanceToNextEvent = async () => {
    const transitions = widget.readSnapshot()?.cycle?.stateTransitions ?? [];
    const eventTimes = [
      state.server.nextSmsAt,
      ...state.scheduledReminders.map(({ at }) => at),
      ...transitions.map(({ at }) => Date.parse(at)),
    ].filter(at => at > clock.now());
    if (eventTimes.length === 0) {
      throw new Error('No event is scheduled.');
    }
    await advanceClock(Math.min(...eventTimes) - clock.now());
  };
  return (
    <Section title="Clock">
      <p>{formatter.formatZonedTime(clock.now())}</p>
      {Object.entries(DURATIONS_MS).map(([label, durationMs]) => (
        <CommandButton
          key={label}
          label={label}
          action={() => advanceClock(durationMs)}
        />
      ))}
      <CommandButton label="Next event" action={advanceToNextEvent} />
    </Section>
  );
};

export default ClockSection;
