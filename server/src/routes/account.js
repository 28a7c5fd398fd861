import { requestDeletion } from '../application/account/deletion.js';
import { changePhoneNumber } from '../application/account/phoneChange.js';
import { getUser } from '../application/account/users.js';
import {
  allowNull,
  COUNTRY,
  createObjectSchema,
  EMPTY_RESPONSE,
  PHONE_INPUT,
  STRING,
  TIME,
} from '../lib/schemas.js';

export const USER = createObjectSchema({
  id: STRING,
  phoneE164: STRING,
  timezone: STRING,
  createdAt: TIME,
  deletionRequestedAt: allowNull(TIME),
});

const readSchema = { summary: 'Get the user', response: { 200: USER } };

const phoneSchema = {
  summary: 'Change the number, with a code that /auth/code sent to the new one',
  body: createObjectSchema(
    { phoneE164: PHONE_INPUT, code: STRING },
    { country: COUNTRY },
  ),
  response: { 200: USER },
};

const deletionSchema = {
  summary: 'Stop monitoring, sign out every device and erase the account',
  response: EMPTY_RESPONSE,
};

export const registerAccountRoutes = async (app, { context }) => {
  app.get('/account', { schema: readSchema }, ({ userId }) =>
    getUser(context, userId),
  );
  app.put('/account/phone', { schema: phoneSchema }, ({ device, body }) =>
    changePhoneNumber(context, device, body),
  );
  app.post(
    '/account/deletion',
    { schema: deletionSchema },
    async (request, reply) => {
      await requestDeletion(context, request.userId);
      reply.code(204);
    },
  );
};
