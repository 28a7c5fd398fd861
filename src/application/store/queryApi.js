import { createApi } from '@reduxjs/toolkit/query/react';

import { saveState } from './persistence.js';
import { sendRequest } from './requests.js';
import { setResource } from './slices/account.js';

const ACCOUNT_TAGS = ['account'];
const STORED_PATHS = ['/contacts', '/contact-removals'];

const fetchResource = async (path, { dispatch }) => {
  try {
    const data = await dispatch(sendRequest({ path }));
    if (STORED_PATHS.includes(path)) {
      dispatch(setResource({ path, data }));
      dispatch(saveState());
    }
    return { data };
  } catch ({ code }) {
    return { error: { code } };
  }
};

/** The server data that screens read on demand. */
export const queryApi = createApi({
  baseQuery: fetchResource,
  tagTypes: ACCOUNT_TAGS,
  refetchOnMountOrArgChange: true,
  // A finite value would leave a timer running in the background.
  keepUnusedDataFor: Infinity,
  endpoints: builder => ({
    getResource: builder.query({
      query: path => path,
      providesTags: ACCOUNT_TAGS,
    }),
  }),
});

export const refreshQueries = () => queryApi.util.invalidateTags(ACCOUNT_TAGS);
export const clearQueries = queryApi.util.resetApiState;
