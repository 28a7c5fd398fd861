import { synchronize } from '../../../src/application/sync/sync.js';
import { STATE_LABELS } from '../../../src/i18n/messages/statuses.js';
import { describeCountdown } from '../../../src/i18n/messages/times.js';
import { stateColors } from '../../../src/theme.js';
import { CommandButton, Section } from './controls.js';

const COLOR_SCHEMES = { system: 'light dark', light: 'light', dark: 'dark' };

const WidgetFace = ({ adapters: { clock, widget }, state, store }) => {
  const { widgetToken, widgetSnapshot: snapshot, widgetOperations } = state;
  if (!widgetToken || !snapshot?.cycle?.state) {
    return (
      <p>
        {widgetToken
          ? 'Not monitoring. Open Stillwell.'
          : 'Open Stillwell to sign in.'}
      </p>
    );
  }
  const now = clock.now() + snapshot.clockOffsetMs;
  const transitions = snapshot.cycle.stateTransitions.map(transition => ({
    ...transition,
    at: Date.parse(transition.at),
  }));
  const cycleState =
    transitions.findLast(({ at }) => at <= now)?.state ?? snapshot.cycle.state;
  const target = transitions.find(
    transition => transition.at > now && transition.state !== 'InGrace',
  );
  const { foreground, background } = stateColors[cycleState];
  return (
    <>
      <strong style={{ color: foreground, background }}>
        {STATE_LABELS[cycleState]}
      </strong>
      <time>{target && describeCountdown(target.at - now).text}</time>
      {(widgetOperations.length > 0 || snapshot.hasUnsentCheckIn) && (
        <p>Check-in not sent yet</p>
      )}
      <CommandButton
        label="I'm OK"
        action={() =>
          widget.pressCheckIn().then(() => store.dispatch(synchronize()))
        }
      />
    </>
  );
};

const WidgetSection = props => (
  <Section title="Widget">
    <div
      className="widget"
      style={{ colorScheme: COLOR_SCHEMES[props.state.widgetSnapshot?.theme] }}
    >
      <WidgetFace {...props} />
    </div>
  </Section>
);

export default WidgetSection;
