import { CONTACT_CHANGES } from '@stillwell/domain';

import { listHistory } from '../application/cycle/history.js';
import {
  allowNull,
  BOOLEAN,
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  DELIVERY_STATUS,
  INTEGER,
  STRING,
  TIME,
} from '../lib/schemas.js';

const alertDelivery = createObjectSchema({
  id: STRING,
  contactId: allowNull(STRING),
  contactName: STRING,
  contactChange: allowNull(createEnumSchema(CONTACT_CHANGES)),
  status: DELIVERY_STATUS,
  attempts: INTEGER,
  retryPending: BOOLEAN,
  recoveryStatus: allowNull(DELIVERY_STATUS),
  recoveryRetryPending: BOOLEAN,
});

const event = createObjectSchema({
  id: STRING,
  type: createEnumSchema(['checkIn', 'snooze', 'alert', 'pause', 'resume']),
  at: TIME,
  source: createEnumSchema(['app', 'widget', 'server']),
  deliveries: createArraySchema(alertDelivery),
});

const schema = {
  summary: 'List the last 60 events, newest first',
  response: { 200: createArraySchema(event) },
};

export const registerEventRoutes = async (app, { context }) => {
  app.get('/events', { schema }, request =>
    listHistory(context, request.userId),
  );
};
