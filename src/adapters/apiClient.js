import { SECOND_MS } from '@stillwell/domain';

// iOS gives a notification action about 30 seconds, which must cover two timeouts.
const REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

const createApiError = (message, details) =>
  Object.assign(new Error(message), details);

const readResponse = async response => ({
  response,
  // A Wi-Fi login page or a proxy's error page is not JSON, and throws here.
  payload: response.status === 204 ? null : await response.json(),
});

/** `sendRequest` rejects with an error that has `code`, and `status` if the API responded. */
export const createApiClient = ({
  apiUrl,
  fetch,
  timeoutMs = REQUEST_TIMEOUT_MS,
}) => ({
  sendRequest: async ({ method = 'GET', path, token, body }) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const { response, payload } = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
      signal: controller.signal,
    })
      .then(readResponse)
      .catch(error => {
        throw createApiError(`${method} ${path} failed: ${error.message}`, {
          code: 'unreachable',
        });
      })
      .finally(() => clearTimeout(timer));

    if (!response.ok) {
      const { code, field, message } = payload ?? {};
      throw createApiError(message ?? `${method} ${path} failed`, {
        status: response.status,
        code: code ?? 'unreachable',
        field,
        retryAfterMs: response.headers.get('retry-after') * SECOND_MS,
      });
    }
    return payload;
  },
});
