import {
  issueWidgetToken,
  signOutDevice,
} from '../application/auth/devices.js';
import {
  sendSignInCode,
  verifySignInCode,
} from '../application/auth/signIn.js';
import {
  allowNull,
  COUNTRY,
  createObjectSchema,
  EMPTY_RESPONSE,
  PHONE_INPUT,
  STRING,
  TIME,
} from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';

const codeSchema = {
  summary: 'Send a sign-in code by SMS',
  security: NO_TOKEN,
  body: createObjectSchema({ phoneE164: PHONE_INPUT }, { country: COUNTRY }),
  response: EMPTY_RESPONSE,
};

const verifySchema = {
  summary:
    'Exchange a sign-in code for a token, creating the account if needed',
  security: NO_TOKEN,
  body: createObjectSchema(
    { phoneE164: PHONE_INPUT, code: STRING },
    { country: COUNTRY, timezone: STRING },
  ),
  response: {
    200: createObjectSchema({
      token: STRING,
      user: createObjectSchema({
        id: STRING,
        phoneE164: STRING,
        timezone: STRING,
        createdAt: TIME,
        deletionRequestedAt: allowNull(TIME),
      }),
    }),
  },
};

const signOutSchema = {
  summary: "Revoke this device's sign-in, widget and push tokens",
  response: EMPTY_RESPONSE,
};

const widgetTokenSchema = {
  summary: "Replace this device's widget token",
  response: { 200: createObjectSchema({ token: STRING }) },
};

export const registerAuthRoutes = async (app, { context }) => {
  app.post('/auth/code', { schema: codeSchema }, async (request, reply) => {
    await sendSignInCode(context, request.body, request.ip);
    reply.code(204);
  });
  app.post('/auth/verify', { schema: verifySchema }, request =>
    verifySignInCode(context, request.body),
  );
  app.delete(
    '/auth/token',
    { schema: signOutSchema },
    async (request, reply) => {
      await signOutDevice(context, request.device);
      reply.code(204);
    },
  );
  app.post('/auth/widget-token', { schema: widgetTokenSchema }, request =>
    issueWidgetToken(context, request.device),
  );
};
