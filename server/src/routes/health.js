import {
  checkAlertHealth,
  checkInstanceHealth,
} from '../application/health.js';
import { createObjectSchema, STRING } from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';

const instanceSchema = {
  summary: "Return 503 when this instance's database or scheduler is failing",
  security: NO_TOKEN,
  response: { 200: createObjectSchema({ status: STRING }) },
};

const alertsSchema = {
  ...instanceSchema,
  summary: 'Return 503 when an alert is late or the SMS gateway is failing',
};

export const registerHealthRoutes = async (app, { context }) => {
  app.get('/health', { schema: instanceSchema }, () =>
    checkInstanceHealth(context),
  );
  app.get('/health/alerts', { schema: alertsSchema }, () =>
    checkAlertHealth(context),
  );
};
