import {
  applyCheckIn,
  DEFAULT_SETTINGS,
  INITIAL_CYCLE,
  serializeCycle,
} from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import { API_URL } from './nativeModules.js';

const SETTINGS = {
  ...DEFAULT_SETTINGS,
  senderName: 'Mina',
  messageBody: 'Please call me.',
};

/** Mocks fetch with the API of one monitored account. */
export const createApiFetch = lastCheckInAt => {
  let cycle = INITIAL_CYCLE;
  const getCycle = () =>
    serializeCycle(
      cycle,
      SETTINGS,
      Date.now(),
      createFormatter({ getUtcOffsetMin: () => 0 }),
    );
  const recordCheckIn = at => {
    cycle = {
      ...applyCheckIn(cycle, SETTINGS, { at }, at).cycle,
      revision: cycle.revision + 1,
    };
    return getCycle();
  };
  recordCheckIn(lastCheckInAt);

  const requests = [];
  const handlers = {
    'GET /contacts': () => [],
    'GET /cycle': getCycle,
    'GET /events': () => [],
    'GET /settings': () => SETTINGS,
    'PATCH /settings': () => ({ ...SETTINGS, cycle: getCycle() }),
    'POST /auth/widget-token': () => ({ token: 'widget-token' }),
    'POST /checkins': ({ at }) => recordCheckIn(Date.parse(at)),
    'PUT /push-token': () => null,
  };
  const fetch = jest.fn(async (url, { method, headers, body: json }) => {
    const route = `${method} ${url.replace(API_URL, '')}`;
    const body = json && JSON.parse(json);
    requests.push({ route, body, authorization: headers.authorization });
    return new Response(JSON.stringify(handlers[route](body)));
  });

  return { fetch, requests, settings: SETTINGS, getCycle, recordCheckIn };
};
