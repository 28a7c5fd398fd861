import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from './ports.js';

const DEFAULT_MYSQL_PORT = 3306;

/**
 * Starts a TCP proxy to `targetUrl`, so that a test can cut or refuse its own
 * connections to a database server that others share.
 */
export const startDatabaseProxy = async targetUrl => {
  const { hostname, port } = new URL(targetUrl);
  const server = createServer({ noDelay: true });
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  const sockets = new Set();
  const proxy = {
    databaseUrl: proxyUrl.href,
    isRefusing: false,
    cutConnections: () => sockets.forEach(socket => socket.destroy()),
    close: () => {
      proxy.cutConnections();
      return once(server.close(), 'close');
    },
  };
  server.on('connection', socket => {
    if (proxy.isRefusing) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const target = connect({
      host: hostname,
      port: port || DEFAULT_MYSQL_PORT,
      noDelay: true,
    });
    pipeline(socket, target, socket, () => sockets.delete(socket));
  });
  return proxy;
};
