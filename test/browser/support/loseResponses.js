/** Lets each `method` request to `path` reach the server, and aborts its response. */
export const loseResponses = (page, method, path, routeOptions) =>
  page.route(
    path,
    route =>
      route.request().method() === method
        ? route.fetch().then(() => route.abort())
        : route.fallback(),
    routeOptions,
  );
