import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { waitUntil } from './waitUntil.js';

/** Makes the net or HTTP `server` listen on loopback, and returns its port. */
export const listenOnLoopback = async server => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
};

export const findFreePorts = async portCount => {
  const servers = Array.from({ length: portCount }, () => createServer());
  const ports = await Promise.all(servers.map(listenOnLoopback));
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
};

export const waitForPort = port =>
  waitUntil(() => {
    const socket = connect(port, '127.0.0.1');
    return once(socket, 'connect').then(
      () => socket.destroy(),
      () => false,
    );
  });
