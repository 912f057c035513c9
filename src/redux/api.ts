import { createAction } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from '../services/failure';

export const answersRestored = createAction<Record<string, unknown>>('api/restored');

/** Features inject their endpoints, through `defineRead` and `defineList`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  // What was fetched stays readable offline, so only the cache's own bounds drop it, and tags (which
  // drop unwatched entries) are not used. A screen shows what it has and asks again.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    answersRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as never)
      : undefined,
  endpoints: () => ({}),
});
