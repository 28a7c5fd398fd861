import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration.js';

import { stateColors } from '../../../src/theme.js';
import { CommandButton, Section } from './controls.js';

dayjs.extend(duration);

const COLOR_SCHEMES = { system: 'light dark', light: 'light', dark: 'dark' };
const NEUTRAL_COLORS = { foreground: '#f8fafc', background: '#475569' };
const PILL_COLORS = {
  ...stateColors,
  SignedOut: NEUTRAL_COLORS,
  NotMonitoring: NEUTRAL_COLORS,
  Unsent: stateColors.Due,
  Unconfirmed: stateColors.Due,
};

const formatTimer = remainingMs => {
  const remaining = dayjs.duration(remainingMs);
  return `${Math.floor(remaining.asHours())}:${remaining.format('mm:ss')}`;
};

const WidgetSection = ({ adapters: { clock, widget }, device, resumeApp }) => {
  const content = widget.getContent();
  const { foreground, background } = PILL_COLORS[content.status];
  const pressButton = async () => {
    if (!content.canCheckIn) {
      device.setState({ isAppActive: true });
      return;
    }
    await widget.pressCheckIn();
    // On a phone the user leaves an open app to reach the widget, and then returns.
    resumeApp();
  };
  return (
    <Section title="Widget">
      <div
        className="widget"
        style={{ colorScheme: COLOR_SCHEMES[content.theme] }}
      >
        <strong style={{ color: foreground, background }}>
          {content.label}
        </strong>
        {content.countdownEndsAt && (
          <time>{formatTimer(content.countdownEndsAt - clock.now())}</time>
        )}
        <p>{content.caption}</p>
        <CommandButton label={content.buttonLabel} action={pressButton} />
      </div>
    </Section>
  );
};

export default WidgetSection;
