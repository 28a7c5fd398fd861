import { listContacts } from '../application/contacts/contactList.js';
import {
  addContact,
  deleteContact,
  resendNotice,
  updateContact,
} from '../application/contacts/contacts.js';
import {
  allowNull,
  BOOLEAN,
  COUNTRY,
  createArraySchema,
  createObjectSchema,
  createPatchSchema,
  createTextSchema,
  DELIVERY_STATUS,
  EMPTY_RESPONSE,
  ID_PARAMS,
  PHONE_INPUT,
  STRING,
  TIME,
} from '../lib/schemas.js';

const contact = createObjectSchema({
  id: STRING,
  name: STRING,
  phoneE164: STRING,
  noticeSentAt: allowNull(TIME),
  createdAt: TIME,
  noticeStatus: DELIVERY_STATUS,
  noticeDelayedUntil: allowNull(TIME),
  lastSmsStatus: DELIVERY_STATUS,
  reachable: BOOLEAN,
  retryPending: BOOLEAN,
  mayNotReceiveTexts: BOOLEAN,
  numberConfirmed: BOOLEAN,
});

const fields = { name: createTextSchema('name'), phoneE164: PHONE_INPUT };
const optionalFields = { country: COUNTRY, numberConfirmed: BOOLEAN };

const CONTACT_ID = {
  type: 'string',
  pattern: '^[A-Za-z0-9_-]{1,36}$',
  description: 'A random id for the contact; a repeated one marks a retry',
};

const listSchema = {
  summary: 'List the contacts, oldest first',
  response: { 200: createArraySchema(contact) },
};

const addSchema = {
  summary: "Add a contact and send the notice; country defaults to the user's",
  body: createObjectSchema(fields, { ...optionalFields, id: CONTACT_ID }),
  response: { 200: contact },
};

const updateSchema = {
  summary: 'Change a contact; a new number gets the notice and any open alert',
  params: ID_PARAMS,
  body: createPatchSchema({ ...fields, ...optionalFields }),
  response: { 200: contact },
};

const deleteSchema = {
  summary: 'Delete a contact; deleting the last one stops monitoring',
  params: ID_PARAMS,
  response: EMPTY_RESPONSE,
};

const noticeSchema = {
  summary: 'Send the notice again, unless one is queued',
  params: ID_PARAMS,
  response: { 200: contact },
};

export const registerContactRoutes = async (app, { context }) => {
  app.get('/contacts', { schema: listSchema }, ({ userId }) =>
    listContacts(context, userId),
  );
  app.post('/contacts', { schema: addSchema }, ({ userId, body, ip }) =>
    addContact(context, userId, body, ip),
  );
  app.patch(
    '/contacts/:id',
    { schema: updateSchema },
    ({ userId, params, body, ip }) =>
      updateContact(context, userId, params.id, body, ip),
  );
  app.delete(
    '/contacts/:id',
    { schema: deleteSchema },
    async ({ userId, params }, reply) => {
      await deleteContact(context, userId, params.id);
      reply.code(204);
    },
  );
  app.post(
    '/contacts/:id/notice',
    { schema: noticeSchema },
    ({ userId, params, ip }) => resendNotice(context, userId, params.id, ip),
  );
};
