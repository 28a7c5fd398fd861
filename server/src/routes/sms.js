import { getDelivery, queueTestSms } from '../application/sms/testSms.js';
import {
  allowNull,
  BOOLEAN,
  createObjectSchema,
  DELIVERY_STATUS,
  ID_PARAMS,
  INTEGER,
  STRING,
  TIME,
} from '../lib/schemas.js';

const response = {
  200: createObjectSchema({
    id: STRING,
    messageId: allowNull(STRING),
    status: DELIVERY_STATUS,
    attempts: INTEGER,
    retryPending: BOOLEAN,
    updatedAt: TIME,
  }),
};

const testSchema = {
  summary: "Send a test alert to the user's own number",
  response,
};
const deliverySchema = {
  summary: 'Get the status of an SMS',
  params: ID_PARAMS,
  response,
};

export const registerSmsRoutes = async (app, { context }) => {
  app.post('/sms/test', { schema: testSchema }, request =>
    queueTestSms(context, request.userId, request.ip),
  );
  app.get('/sms/deliveries/:id', { schema: deliverySchema }, request =>
    getDelivery(context, request.userId, request.params.id),
  );
};
