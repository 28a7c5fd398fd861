// Requests to the server that bypass the app and the dev panel.

/** Sends `route`, which is "METHOD /path", with the bearer `token`. */
export const sendRequest = (page, route, token, data) => {
  const [method, path] = route.split(' ');
  return page.request.fetch(path, {
    method,
    data,
    headers: { authorization: `Bearer ${token}` },
  });
};

/** Unlike the panel's clock buttons, causes no sync. */
export const advanceServerClock = (page, durationMs) =>
  page.request.post('/dev/advance-clock', { data: { durationMs } });
