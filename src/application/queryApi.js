import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './requests.js';

const ACCOUNT_TAGS = ['account'];

/** The server data that is read on demand and never stored on the device. */
export const queryApi = createApi({
  baseQuery: (path, { dispatch }) =>
    dispatch(sendRequest({ path })).then(
      data => ({ data }),
      ({ code }) => ({ error: { code } }),
    ),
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
