import { DEV_ENVIRONMENT } from '../../dev/environment.js';
import { createHttpSmsSender } from '../../server/src/adapters/httpSmsSender.js';
import { readConfig } from '../../server/src/config/index.js';
import { startSmsGatewayServer } from './smsGatewayServer.js';

const URL_ORIGIN = /^https?:\/\/[^/]+/;

/**
 * Returns `connectGateway(variables)`, which for one test makes `server` send
 * through the real HTTP sender, and returns the loopback gateway that
 * replaces the origin of SMS_GATEWAY_URL.
 */
export const setUpHttpGateway = server => {
  let gateway;
  beforeEach(async () => {
    gateway = await startSmsGatewayServer();
  });
  afterEach(() => gateway.close());

  return ({ SMS_GATEWAY_URL = gateway.urlTemplate, ...variables } = {}) => {
    server.config.smsGateway = readConfig({
      ...DEV_ENVIRONMENT,
      ...variables,
      DATABASE_URL: server.config.databaseUrl,
      SMS_GATEWAY_URL: gateway.url + SMS_GATEWAY_URL.replace(URL_ORIGIN, ''),
    }).smsGateway;
    const sender = createHttpSmsSender(server.config.smsGateway);
    for (const [name, method] of Object.entries(sender)) {
      jest.spyOn(server.smsSender, name).mockImplementation(method);
    }
    return gateway;
  };
};
