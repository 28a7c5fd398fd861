import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from './ports.js';

const DEFAULT_MYSQL_PORT = 3306;

/**
 * Starts a TCP proxy, so that a test can inject faults into its own connections
 * to a shared database server. New connections go to the proxy's `targetUrl`.
 */
export const startDatabaseProxy = async targetUrl => {
  const server = createServer({ noDelay: true });
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  const sockets = [];
  const proxy = {
    databaseUrl: proxyUrl.href,
    targetUrl,
    isRejecting: false,
    destroyConnections: () =>
      sockets.splice(0).forEach(socket => socket.destroy()),
    /** Stops forwarding on the open connections, without closing them. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
    close: () => {
      proxy.destroyConnections();
      return once(server.close(), 'close');
    },
  };
  server.on('connection', clientSocket => {
    if (proxy.isRejecting) {
      clientSocket.destroy();
      return;
    }
    const { hostname, port } = new URL(proxy.targetUrl);
    const targetSocket = connect({
      host: hostname,
      port: port || DEFAULT_MYSQL_PORT,
      noDelay: true,
    });
    sockets.push(clientSocket, targetSocket);
    pipeline(clientSocket, targetSocket, clientSocket, () => {});
  });
  return proxy;
};
