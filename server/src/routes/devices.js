import {
  listDevices,
  signOutOtherDevices,
} from '../application/auth/devices.js';
import {
  BOOLEAN,
  createArraySchema,
  createObjectSchema,
  EMPTY_RESPONSE,
  TIME,
} from '../lib/schemas.js';

const listSchema = {
  summary: 'List the signed-in devices; lastUsedAt is up to a day behind',
  response: {
    200: createArraySchema(
      createObjectSchema({ isCurrent: BOOLEAN, lastUsedAt: TIME }),
    ),
  },
};

const signOutSchema = {
  summary: 'Revoke the sign-in, widget and push tokens of every other device',
  response: EMPTY_RESPONSE,
};

export const registerDeviceRoutes = async (app, { context }) => {
  app.get('/devices', { schema: listSchema }, ({ device }) =>
    listDevices(context, device),
  );
  app.delete(
    '/devices/others',
    { schema: signOutSchema },
    async ({ device }, reply) => {
      await signOutOtherDevices(context, device);
      reply.code(204);
    },
  );
};
