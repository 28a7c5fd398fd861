import { checkHealth } from '../application/health.js';
import { createObjectSchema, STRING } from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';

const schema = {
  summary: 'Answer 503 when the database or the scheduler is not working',
  security: NO_TOKEN,
  response: { 200: createObjectSchema({ status: STRING }) },
};

export const registerHealthRoutes = async (app, { context }) => {
  app.get('/health', { schema }, () => checkHealth(context));
};
