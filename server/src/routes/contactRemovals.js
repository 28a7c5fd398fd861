import {
  dismissContactRemoval,
  listContactRemovals,
} from '../application/contacts/contactRemovals.js';
import {
  createArraySchema,
  createObjectSchema,
  EMPTY_RESPONSE,
  ID_PARAMS,
  STRING,
  TIME,
} from '../lib/schemas.js';

const listSchema = {
  summary: 'List the contacts that the operator removed',
  response: {
    200: createArraySchema(
      createObjectSchema({ id: STRING, name: STRING, removedAt: TIME }),
    ),
  },
};

const dismissSchema = {
  summary: 'Acknowledge a removal',
  params: ID_PARAMS,
  response: EMPTY_RESPONSE,
};

export const registerContactRemovalRoutes = async (app, { context }) => {
  app.get('/contact-removals', { schema: listSchema }, request =>
    listContactRemovals(context, request.userId),
  );
  app.delete(
    '/contact-removals/:id',
    { schema: dismissSchema },
    async (request, reply) => {
      await dismissContactRemoval(context, request.userId, request.params.id);
      reply.code(204);
    },
  );
};
