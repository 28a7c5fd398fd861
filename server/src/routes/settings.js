import {
  CYCLE_HOURS_OPTIONS,
  GRACE_HOURS_OPTIONS,
  REMINDER_LEAD_MIN_OPTIONS,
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
  STRING,
  TIME,
} from '../lib/schemas.js';

const fields = {
  cycleHours: createEnumSchema(CYCLE_HOURS_OPTIONS),
  graceHours: createEnumSchema(GRACE_HOURS_OPTIONS),
  reminderLeadMin: createEnumSchema(REMINDER_LEAD_MIN_OPTIONS),
  senderName: createTextSchema('senderName'),
  messageBody: createTextSchema('messageBody'),
  timezone: STRING,
  recoverySmsEnabled: BOOLEAN,
  eveningReminderEnabled: BOOLEAN,
};

const response = {
  200: createObjectSchema({ ...fields, pausedUntil: allowNull(TIME) }),
};

const readSchema = { summary: 'Get the settings', response };

const updateSchema = {
  summary: 'Change settings; cycle and grace apply from the next check-in',
  body: createPatchSchema(fields),
  response,
};

export const registerSettingsRoutes = async (app, { context }) => {
  app.get('/settings', { schema: readSchema }, request =>
    getSettings(context, request.userId),
  );
  app.patch('/settings', { schema: updateSchema }, request =>
    updateSettings(context, request.userId, request.body),
  );
};
