import {
  getConsent,
  giveConsent,
  withdrawConsent,
} from '../application/account/consent.js';
import {
  allowNull,
  BOOLEAN,
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  EMPTY_RESPONSE,
  STRING,
  TIME,
} from '../lib/schemas.js';

const response = {
  200: createObjectSchema({
    version: STRING,
    dataCategories: createArraySchema(
      createObjectSchema({ title: STRING, purpose: STRING }),
    ),
    consent: allowNull(
      createObjectSchema({
        version: STRING,
        processingAgreed: BOOLEAN,
        smsAgreed: BOOLEAN,
        agreedAt: TIME,
        withdrawnAt: allowNull(TIME),
      }),
    ),
  }),
};

const readSchema = {
  summary: "Get the current consent version and the user's consent",
  response,
};

const agreeSchema = {
  summary: 'Agree to the current version',
  body: createObjectSchema({
    version: STRING,
    processingAgreed: createEnumSchema([true]),
    smsAgreed: createEnumSchema([true]),
  }),
  response,
};

const withdrawSchema = {
  summary: 'Stop monitoring and erase the contacts and the message',
  response: EMPTY_RESPONSE,
};

export const registerConsentRoutes = async (app, { context }) => {
  app.get('/consent', { schema: readSchema }, request =>
    getConsent(context, request.userId),
  );
  app.post('/consent', { schema: agreeSchema }, request =>
    giveConsent(context, request.userId, request.body),
  );
  app.post(
    '/consent/withdraw',
    { schema: withdrawSchema },
    async (request, reply) => {
      await withdrawConsent(context, request.userId);
      reply.code(204);
    },
  );
};
