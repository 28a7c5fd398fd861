import {
  CYCLE_HOURS_OPTIONS,
  GRACE_HOURS_OPTIONS,
  REMINDER_LEAD_MIN_OPTIONS,
  SLEEP_HOUR_OPTIONS,
} from '@stillwell/domain';

import {
  getSettings,
  updateSettings,
} from '../application/account/settings.js';
import {
  allowNull,
  BOOLEAN,
  createEnumSchema,
  createObjectSchema,
  createPatchSchema,
  createTextSchema,
  CYCLE,
  DEVICE_LOCALE_FIELDS,
  TIME,
} from '../lib/schemas.js';

const fields = {
  cycleHours: createEnumSchema(CYCLE_HOURS_OPTIONS),
  graceHours: createEnumSchema(GRACE_HOURS_OPTIONS),
  reminderLeadMin: createEnumSchema(REMINDER_LEAD_MIN_OPTIONS),
  senderName: createTextSchema('senderName'),
  messageBody: createTextSchema('messageBody'),
  recoverySmsEnabled: BOOLEAN,
  eveningReminderEnabled: BOOLEAN,
  reminderSmsEnabled: BOOLEAN,
  sleepStartHour: createEnumSchema(SLEEP_HOUR_OPTIONS),
  sleepEndHour: createEnumSchema(SLEEP_HOUR_OPTIONS),
  ...DEVICE_LOCALE_FIELDS,
};

const responseFields = {
  ...fields,
  locale: allowNull(fields.locale),
  hourCycle: allowNull(fields.hourCycle),
  sleepHoursConfirmed: {
    ...BOOLEAN,
    description: 'False until a change includes a sleep hour',
  },
  pausedUntil: allowNull(TIME),
};

const readSchema = {
  summary: 'Get the settings',
  response: { 200: createObjectSchema(responseFields) },
};

const updateSchema = {
  summary:
    'Change settings; cycle and grace apply from the next check-in or the end of a pause',
  body: createPatchSchema(fields),
  response: { 200: createObjectSchema({ ...responseFields, cycle: CYCLE }) },
};

export const registerSettingsRoutes = async (app, { context }) => {
  app.get('/settings', { schema: readSchema }, request =>
    getSettings(context, request.userId),
  );
  app.patch('/settings', { schema: updateSchema }, request =>
    updateSettings(context, request.userId, request.body),
  );
};
