import formBody from '@fastify/formbody';

import {
  handleGatewayAccountReceipt,
  handleMessageReceipt,
  logUnreadableReceipt,
} from '../application/sms/receipts.js';
import {
  verifyGatewayAccountReceiptUrl,
  verifyMessageReceiptUrl,
} from '../application/sms/receiptUrls.js';
import { createObjectSchema, ID, STRING } from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';

const RECEIPT_ROUTES = [
  {
    url: '/sms/receipts/:id/:leaseCount/:signature',
    summary:
      "Record the SMS gateway's receipt for one send, as query, form or JSON",
    params: createObjectSchema({ id: ID, leaseCount: ID, signature: ID }),
    verifyUrl: verifyMessageReceiptUrl,
    handleReceipt: handleMessageReceipt,
  },
  {
    url: '/sms/receipts/:secret',
    summary:
      "Record the SMS gateway's receipt for the message id that it names",
    params: createObjectSchema({ secret: STRING }),
    verifyUrl: verifyGatewayAccountReceiptUrl,
    handleReceipt: handleGatewayAccountReceipt,
  },
];

// Kannel treats a 204 as a failure and sends the receipt again.
const response = { 200: createObjectSchema({}) };

export const registerReceiptRoutes = async (app, { context }) => {
  await app.register(formBody);
  // The message of a parser's error can quote the body, so only its code is logged.
  app.addHook('onError', async (request, reply, error) => {
    if (error.statusCode < 500) {
      logUnreadableReceipt(context, error.code);
    }
  });
  for (const { url, verifyUrl, handleReceipt, ...schema } of RECEIPT_ROUTES) {
    app.route({
      method: ['GET', 'POST'],
      url,
      schema: { ...schema, security: NO_TOKEN, response },
      // Before the body is parsed, so that only the gateway can cause a log line.
      onRequest: async ({ params }) => verifyUrl(context.config, params),
      handler: async ({ params, query, body }) => {
        await handleReceipt(context, { ...query, ...body }, params);
        return context.config.smsGateway.receiptResponse ?? {};
      },
    });
  }
};
