import { setPushToken } from '../application/auth/devices.js';
import { createObjectSchema, EMPTY_RESPONSE } from '../lib/schemas.js';

const registerSchema = {
  summary: "Register this device's push token",
  body: createObjectSchema({
    // The token becomes a path segment of the APNs request.
    deviceToken: { type: 'string', pattern: '^[A-Za-z0-9_:-]{1,512}$' },
  }),
  response: EMPTY_RESPONSE,
};

const deleteSchema = {
  summary: "Remove this device's push token",
  response: EMPTY_RESPONSE,
};

export const registerPushTokenRoutes = async (app, { context }) => {
  app.put('/push-token', { schema: registerSchema }, async (request, reply) => {
    await setPushToken(context, request.device, request.body.deviceToken);
    reply.code(204);
  });
  app.delete(
    '/push-token',
    { schema: deleteSchema },
    async (request, reply) => {
      await setPushToken(context, request.device, null);
      reply.code(204);
    },
  );
};
