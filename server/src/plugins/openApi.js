import swagger from '@fastify/swagger';

import { ERROR } from '../lib/schemas.js';
import { NO_TOKEN, SIGN_IN_TOKEN } from './authentication.js';

const BEARER_SCHEME = { type: 'http', scheme: 'bearer' };

/** Serves the OpenAPI document of every route registered after this call. */
export const addOpenApi = async app => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Stillwell API', version: '1' },
      security: SIGN_IN_TOKEN,
      components: {
        securitySchemes: {
          signInToken: BEARER_SCHEME,
          widgetToken: BEARER_SCHEME,
        },
      },
    },
    transform: ({ schema, url }) => ({
      url,
      schema: { ...schema, response: { ...schema.response, default: ERROR } },
    }),
  });
  app.get('/openapi.json', { schema: { hide: true, security: NO_TOKEN } }, () =>
    app.swagger(),
  );
};
