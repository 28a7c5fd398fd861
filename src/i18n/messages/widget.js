import { defineMessages } from '@formatjs/intl';

import { LANGUAGES } from '../languages.js';
import { ACTION_MESSAGES, formatMessages } from './native.js';

export const STATE_MESSAGES = defineMessages({
  Active: {
    id: 'state.active',
    defaultMessage: 'Active',
    description: 'Status badge: monitoring is on and no check-in is due.',
  },
  Due: {
    id: 'state.due',
    defaultMessage: 'Due',
    description: 'Status badge: it is time to check in.',
  },
  InGrace: {
    id: 'state.inGrace',
    defaultMessage: 'In grace',
    description: 'Status badge: the check-in is late and the grace time runs.',
  },
  Alerted: {
    id: 'state.alerted',
    defaultMessage: 'Alerted',
    description: 'Status badge: the alert to the contacts has started.',
  },
  Paused: { id: 'state.paused', defaultMessage: 'Paused' },
  NotMonitoring: {
    id: 'state.notMonitoring',
    defaultMessage: 'Not monitoring',
  },
});

// The widgets look up `label<Status>` and `caption<Status>`.
const MESSAGES = defineMessages({
  labelSignedOut: { id: 'widget.labelSignedOut', defaultMessage: 'Signed out' },
  labelUnsent: {
    id: 'widget.labelUnsent',
    defaultMessage: 'Not sent yet',
    description: 'Status badge: a check-in has not reached the server.',
  },
  labelUnconfirmed: {
    id: 'widget.labelUnconfirmed',
    defaultMessage: 'Not confirmed',
    description: 'Status badge: the widget does not know the current status.',
  },
  captionSignedOut: {
    id: 'widget.captionSignedOut',
    defaultMessage: 'Sign in to check in here.',
  },
  captionNotMonitoring: {
    id: 'widget.captionNotMonitoring',
    defaultMessage: 'We will not text your contacts.',
  },
  captionUnsent: {
    id: 'widget.captionUnsent',
    defaultMessage: 'Your check-in has not reached us.',
  },
  captionUnconfirmed: {
    id: 'widget.captionUnconfirmed',
    defaultMessage: 'Open Stillwell to see your status.',
  },
  captionActive: {
    id: 'widget.captionActive',
    defaultMessage: 'Time left to check in',
    description: 'Under a countdown.',
  },
  captionDue: {
    id: 'widget.captionDue',
    defaultMessage: 'We will text your contacts at {time}.',
    description:
      'Under a countdown, in at most 55 characters. {time} is "5:00 PM", and can have no article that depends on the hour.',
  },
  captionAlerted: {
    id: 'widget.captionAlerted',
    defaultMessage: 'You missed your check-in.',
  },
  captionPaused: {
    id: 'widget.captionPaused',
    defaultMessage: 'Paused until {day}',
    description: '{day} is "Monday, January 11".',
  },
  checkedIn: {
    id: 'widget.checkedIn',
    defaultMessage: '✓ Checked in',
    description: "The widget's button for a minute after a check-in.",
  },
  openApp: { id: 'widget.openApp', defaultMessage: 'Open Stillwell' },
  pickerTitle: {
    id: 'widget.pickerTitle',
    defaultMessage: 'Check in',
    description: "The widget's name in the phone's list of widgets.",
  },
  pickerDescription: {
    id: 'widget.pickerDescription',
    defaultMessage: 'See your time left and check in with one tap.',
  },
});

const WIDGET_MESSAGES = {
  ...Object.fromEntries(
    Object.entries(STATE_MESSAGES).map(([state, message]) => [
      `label${state}`,
      message,
    ]),
  ),
  ...MESSAGES,
  captionInGrace: MESSAGES.captionDue,
  checkIn: ACTION_MESSAGES.checkIn,
  endPauseAndCheckIn: ACTION_MESSAGES.endPauseAndCheckIn,
};

// The widget fills these in, because its own check-in changes the cycle.
const PLACEHOLDERS = { time: '{time}', day: '{day}' };

const LDML_SYMBOLS = { A: 'a', D: 'd', d: 'E' };

/** Converts a dayjs format to the syntax of SimpleDateFormat and DateFormatter. */
const convertToLdmlPattern = dayjsPattern =>
  dayjsPattern.replace(/\[(.+?)\]|[ADd]/g, (symbol, literal) =>
    literal ? `'${literal}'` : LDML_SYMBOLS[symbol],
  );

/** Returns the `texts` of the widget snapshot: a flat map of strings. */
export const formatWidgetTexts = formatter => {
  const { language, hourCycle } = formatter;
  const { patterns } = LANGUAGES[language];
  return {
    ...formatMessages(WIDGET_MESSAGES, formatter, PLACEHOLDERS),
    language,
    timePattern: convertToLdmlPattern(patterns[hourCycle]).replace(
      ' ',
      '\u00a0',
    ),
    dayPattern: convertToLdmlPattern(patterns.longDay),
  };
};
