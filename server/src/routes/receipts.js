import formBody from '@fastify/formbody';

import { recordReceipt } from '../application/sms/receipts.js';
import { createObjectSchema, ID } from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';

const schema = {
  summary: "Take the SMS gateway's delivery receipt, as query, form or JSON",
  security: NO_TOKEN,
  params: createObjectSchema({ id: ID, leaseCount: ID, signature: ID }),
  // Kannel takes a 204 for a failure and sends the receipt again.
  response: { 200: createObjectSchema({}) },
};

export const registerReceiptRoutes = async (app, { context }) => {
  await app.register(formBody);
  app.route({
    method: ['GET', 'POST'],
    url: '/sms/receipts/:id/:leaseCount/:signature',
    schema,
    handler: async ({ params, query, body }) => {
      await recordReceipt(context, params, { ...query, ...body });
      return {};
    },
  });
};
