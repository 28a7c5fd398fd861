/** Stand-ins for fetch, one for each way a connection fails. */
export const NETWORK_FAULTS = {
  connectionError: () => Promise.reject(new Error('ECONNREFUSED')),
  lostResponse: (url, options) =>
    fetch(url, options).then(() => Promise.reject(new Error('ECONNRESET'))),
  serverError: async () =>
    Response.json({ code: 'internalError' }, { status: 500 }),
  rateLimit: async () =>
    Response.json(
      { code: 'rateLimited' },
      { status: 429, headers: { 'retry-after': 60 } },
    ),
  loginPage: async () => new Response('<html>Wi-Fi login</html>'),
  loginPageAsJson: async () => Response.json({ login: true }),
  proxyUnauthorized: async () => Response.json({}, { status: 401 }),
  proxyBadRequest: async () => Response.json({}, { status: 400 }),
};

/** Returns a fetch that uses `routeFetch` where "METHOD /path" matches `pattern`. */
export const interceptRoute = (pattern, routeFetch) => (url, options) =>
  `${options.method} ${new URL(url).pathname}`.match(pattern)
    ? routeFetch(url, options)
    : fetch(url, options);

/** Its `fetch` reaches the server, but withholds each response until `release()`. */
export const createResponseGate = () => {
  const gate = { responseCount: 0 };
  const released = new Promise(resolve => {
    gate.release = resolve;
  });
  gate.fetch = async (url, options) => {
    const response = await fetch(url, options);
    gate.responseCount += 1;
    await released;
    return response;
  };
  return gate;
};
