import { DomainError, SECOND_MS } from '@stillwell/domain';
import Fastify, { LogController } from 'fastify';

import { addAuthentication } from './plugins/authentication.js';
import { handleError } from './plugins/errorHandler.js';
import { addOpenApi } from './plugins/openApi.js';
import {
  addGracefulClose,
  addPipelineLimit,
  trackPendingResponses,
} from './plugins/pendingRequests.js';
import { registerAccountRoutes } from './routes/account.js';
import { registerAuthRoutes } from './routes/auth.js';
import { registerConsentRoutes } from './routes/consent.js';
import { registerContactRemovalRoutes } from './routes/contactRemovals.js';
import { registerContactRoutes } from './routes/contacts.js';
import { registerCycleRoutes } from './routes/cycle.js';
import { registerDeviceRoutes } from './routes/devices.js';
import { registerEventRoutes } from './routes/events.js';
import { registerHealthRoutes } from './routes/health.js';
import { registerOperatorRoutes } from './routes/operator.js';
import { registerPageRoutes } from './routes/pages.js';
import { registerPushTokenRoutes } from './routes/pushToken.js';
import { registerReceiptRoutes } from './routes/receipts.js';
import { registerSettingsRoutes } from './routes/settings.js';
import { registerSmsRoutes } from './routes/sms.js';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

const ROUTE_PLUGINS = [
  registerAuthRoutes,
  registerConsentRoutes,
  registerAccountRoutes,
  registerDeviceRoutes,
  registerOperatorRoutes,
  registerPageRoutes,
  registerSettingsRoutes,
  registerContactRoutes,
  registerContactRemovalRoutes,
  registerCycleRoutes,
  registerEventRoutes,
  registerSmsRoutes,
  registerReceiptRoutes,
  registerPushTokenRoutes,
  registerHealthRoutes,
];

// Many HTTP clients send the JSON content type on requests without a body.
const allowEmptyJsonBody = app => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
};

// React Native's fetch has a disk cache, which would keep contacts after a deletion.
const forbidCaching = app =>
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

/** `context` is {db, clock, smsSender, config, logger, metrics, scheduler}. */
export const buildApp = async context => {
  const app = Fastify({
    loggerInstance: context.logger,
    // A receipt's query string can hold a phone number.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Otherwise a connection that is unused or busy at close stays open for minutes.
    forceCloseConnections: true,
    trustProxy: context.config.trustedProxies,
    frameworkErrors: handleError,
    // Coercion would store a null as 0 or false.
    ajv: { customOptions: { coerceTypes: false, removeAdditional: false } },
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new DomainError('notFound', 'No route has this method and path');
  });
  forbidCaching(app);
  const responsesBySocket = trackPendingResponses(app);
  addPipelineLimit(app, responsesBySocket);
  addGracefulClose(app, responsesBySocket);
  allowEmptyJsonBody(app);
  addAuthentication(app, context);
  await addOpenApi(app);
  ROUTE_PLUGINS.forEach(plugin => app.register(plugin, { context }));
  return app;
};
