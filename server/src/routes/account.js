import { requestDeletion } from '../application/account/users.js';
import { EMPTY_RESPONSE } from '../lib/schemas.js';

const schema = {
  summary: 'Stop monitoring, sign out every device and erase the account',
  response: EMPTY_RESPONSE,
};

export const registerAccountRoutes = async (app, { context }) => {
  app.post('/account/deletion', { schema }, async (request, reply) => {
    await requestDeletion(context, request.userId);
    reply.code(204);
  });
};
