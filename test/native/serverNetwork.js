import { API_URL } from './nativeModules.js';

const hostFetch = fetch;

/**
 * Returns a phone's connection to `server`. Its `mode` is online, offline, or
 * unresponsive, in which a request gets no response until it is aborted.
 */
export const createServerNetwork = server => {
  const pendingResponses = new Set();

  const fetchFromServer = async (path, options) => {
    await server.syncClock();
    const response = await hostFetch(server.url + path, options);
    return new Response((await response.text()) || null, response);
  };

  const FETCHERS = {
    online: (path, options) => {
      const response = fetchFromServer(path, options);
      pendingResponses.add(response);
      return response.finally(() => pendingResponses.delete(response));
    },
    offline: () => Promise.reject(new TypeError('Network request failed')),
    unresponsive: (path, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
      ),
  };

  const network = {
    mode: 'online',
    // Each is "METHOD /path".
    requests: [],
    fetch: (url, options) => {
      const path = url.replace(API_URL, '');
      network.requests.push(`${options.method} ${path}`);
      return FETCHERS[network.mode](path, options);
    },
    /** Resolves once no request is in flight, without advancing the fake clock. */
    waitUntilIdle: async () => {
      do {
        await Promise.allSettled([...pendingResponses]);
        await jest.advanceTimersByTimeAsync(0);
      } while (pendingResponses.size > 0);
    },
  };
  return network;
};
