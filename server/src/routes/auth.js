import { sendSignInCode } from '../application/auth/codeRequests.js';
import {
  issueWidgetToken,
  signOutDevice,
} from '../application/auth/devices.js';
import { verifySignInCode } from '../application/auth/signIn.js';
import {
  COUNTRY,
  createObjectSchema,
  DEVICE_LOCALE_FIELDS,
  EMPTY_RESPONSE,
  ID,
  PHONE_INPUT,
  STRING,
} from '../lib/schemas.js';
import { NO_TOKEN } from '../plugins/authentication.js';
import { USER } from './account.js';

const codeSchema = {
  summary: 'Send a sign-in code by SMS',
  security: NO_TOKEN,
  body: createObjectSchema(
    { phoneE164: PHONE_INPUT },
    { country: COUNTRY, locale: DEVICE_LOCALE_FIELDS.locale },
  ),
  response: EMPTY_RESPONSE,
};

const verifySchema = {
  summary:
    'Exchange a sign-in code for a token, creating the account if needed',
  security: NO_TOKEN,
  body: createObjectSchema(
    { phoneE164: PHONE_INPUT, code: STRING },
    { id: ID, country: COUNTRY, ...DEVICE_LOCALE_FIELDS },
  ),
  response: { 200: createObjectSchema({ token: STRING, user: USER }) },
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
