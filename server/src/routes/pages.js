import formBody from '@fastify/formbody';
import { parsePhoneInput } from '@stillwell/domain';

import { deleteAccountByCode } from '../application/account/deletion.js';
import { sendSignInCode } from '../application/auth/codeRequests.js';
import {
  COUNTRY,
  createObjectSchema,
  PHONE_INPUT,
  STRING,
} from '../lib/schemas.js';
import { inferCountry } from '../pages/countries.js';
import {
  buildCodeFormView,
  buildNumberFormView,
  buildResultView,
} from '../pages/deleteAccount.js';
import { buildPrivacyView } from '../pages/privacy.js';
import { addPageRendering } from '../pages/rendering.js';
import { NO_TOKEN } from '../plugins/authentication.js';
import { prepareErrorReply } from '../plugins/errorHandler.js';

const pageSchema = { hide: true, security: NO_TOKEN };

const formSchema = {
  ...pageSchema,
  body: createObjectSchema(
    { phoneE164: PHONE_INPUT },
    { country: COUNTRY, code: STRING },
  ),
};

const submitNumberForm = async (context, request, reply) => {
  const { body, formatter, ip } = request;
  try {
    const input = { ...body, locale: formatter.language };
    const phoneE164 = await sendSignInCode(context, input, ip);
    return buildCodeFormView({ phoneE164 }, formatter);
  } catch (error) {
    prepareErrorReply(error, request, reply);
    return buildNumberFormView({ ...body, error }, formatter);
  }
};

const submitCodeForm = async (context, request, reply) => {
  const { body, formatter } = request;
  const phoneE164 = parsePhoneInput(body.phoneE164);
  try {
    const isDeleted = await deleteAccountByCode(context, phoneE164, body.code);
    return buildResultView(isDeleted, formatter);
  } catch (error) {
    prepareErrorReply(error, request, reply);
    return buildCodeFormView({ phoneE164, error }, formatter);
  }
};

export const registerPageRoutes = async (app, { context }) => {
  await app.register(formBody);
  await addPageRendering(app, context.config);
  app.get('/privacy', { schema: pageSchema }, ({ formatter }, reply) =>
    reply.sendPage(buildPrivacyView(context.config, formatter)),
  );
  app.get('/delete-account', { schema: pageSchema }, (request, reply) => {
    const { formatter } = request;
    const country = inferCountry(request.languages(), formatter.language);
    return reply.sendPage(buildNumberFormView({ country }, formatter));
  });
  // Both steps post to the page's own URL, so a reload or a language link works.
  app.post(
    '/delete-account',
    { schema: formSchema },
    async (request, reply) => {
      const submitForm =
        'code' in request.body ? submitCodeForm : submitNumberForm;
      return reply.sendPage(await submitForm(context, request, reply));
    },
  );
};
