// The only home of all server data but the user, the cycle and the settings.
import { createApi } from '@reduxjs/toolkit/query/react';

import { logError, serializeError } from './errors.js';
import { sendRequest } from './requests.js';

/** The lists that each sync fetches and that persist across a restart. */
export const STORED_PATHS = ['/contacts', '/contact-removals', '/events'];

// Invalidation drops an entry that no screen reads, so stored lists have no tag.
const ON_DEMAND_TAGS = ['onDemand'];

const isStoredPath = path => STORED_PATHS.includes(path);

const fetchResource = async (path, { dispatch }) => {
  const isValidBody = isStoredPath(path) ? Array.isArray : undefined;
  try {
    return { data: await dispatch(sendRequest({ path, isValidBody })) };
  } catch (error) {
    dispatch(logError(error, 'fetchResource'));
    return { error: serializeError(error) };
  }
};

export const queryApi = createApi({
  baseQuery: fetchResource,
  tagTypes: ON_DEMAND_TAGS,
  refetchOnMountOrArgChange: true,
  // A finite value would leave a timer running in the background.
  keepUnusedDataFor: Infinity,
  endpoints: builder => ({
    getResource: builder.query({
      query: path => path,
      providesTags: (data, error, path) =>
        isStoredPath(path) ? [] : ON_DEMAND_TAGS,
    }),
  }),
});

const { getResource } = queryApi.endpoints;

/** Returns a selector of the last response to GET `path`, or undefined. */
export const createResourceSelector = path => {
  const selectQuery = getResource.select(path);
  return state => selectQuery(state).data;
};

const STORED_LIST_SELECTORS = Object.fromEntries(
  STORED_PATHS.map(path => [path, createResourceSelector(path)]),
);

/** Returns the list at `path`, one of STORED_PATHS, or undefined before its first response. */
export const selectStoredList = (state, path) =>
  STORED_LIST_SELECTORS[path](state);

export const restoreQueries = listsByPath =>
  queryApi.util.upsertQueryEntries(
    Object.entries(listsByPath).map(([arg, value]) => ({
      endpointName: getResource.name,
      arg,
      value,
    })),
  );

/** Never rejects. A request already in flight may predate a change, so it is not reused. */
export const refetchQuery = path => async dispatch => {
  await dispatch(queryApi.util.getRunningQueryThunk(getResource.name, path));
  await dispatch(
    getResource.initiate(path, { forceRefetch: true, subscribe: false }),
  );
};

export const refetchQueries = () => async dispatch => {
  dispatch(queryApi.util.invalidateTags(ON_DEMAND_TAGS));
  await Promise.all(STORED_PATHS.map(path => dispatch(refetchQuery(path))));
};

export const clearQueries = queryApi.util.resetApiState;
