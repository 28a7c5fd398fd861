import { authenticateDevice } from '../application/auth/devices.js';

// A route's OpenAPI `security` is also what the hook below enforces.
export const NO_TOKEN = [];
export const SIGN_IN_TOKEN = [{ signInToken: [] }];
export const SIGN_IN_OR_WIDGET_TOKEN = [...SIGN_IN_TOKEN, { widgetToken: [] }];

export const addAuthentication = (app, context) => {
  app.decorateRequest('device', null);
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async request => {
    const security = request.routeOptions.schema?.security ?? SIGN_IN_TOKEN;
    if (request.is404 || security.length === 0) {
      return;
    }
    request.device = await authenticateDevice(
      context,
      request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1] ?? '',
      security.some(({ widgetToken }) => widgetToken),
    );
    request.userId = request.device.userId;
  });
};
