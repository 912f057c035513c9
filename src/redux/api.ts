import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type * as Api from '../../contract/schemas';
import type { Failure } from '../services/failure';
import type { HttpClient, HttpRequest } from '../services/http';

export const queriesRestored = createAction<Record<string, unknown>>('api/restored');

const baseQuery: BaseQueryFn<HttpRequest, unknown, Failure> = (request, { extra }) =>
  (extra as HttpClient).send(request);

const paged = <Item, Filter extends HttpRequest['query']>(path: string) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (last: Api.Page<Item>) => last.nextCursor,
    // Later pages would each wait on the one before, so a refresh starts the list anew.
    refetchCachedPages: false,
  },
  query: ({ queryArg, pageParam }: { queryArg: Filter; pageParam: string }) => ({
    path,
    query: { ...queryArg, cursor: pageParam },
  }),
});

const byId = (path: string) => ({
  query: (id: string) => ({ path: `${path}/${encodeURIComponent(id)}` }),
});

export const api = createApi({
  baseQuery,
  // What was fetched stays readable offline, so nothing is dropped, and tags (which drop unwatched
  // entries) are not used. A screen shows what it has and asks again.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action =>
    queriesRestored.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as never)
      : undefined,

  endpoints(build) {
    const list = <Item, Filter extends HttpRequest['query'] = undefined>(path: string) =>
      build.infiniteQuery<Api.Page<Item>, Filter, string>(paged<Item, Filter>(path));

    /** For short lists that are needed whole. */
    const wholeList = <Item>(path: string) =>
      build.query<Item[], undefined>({
        async queryFn(_arg, _api, _options, send) {
          const items: Item[] = [];
          let cursor: string | null = '';
          while (cursor !== null) {
            const { data, error } = await send({ path, query: { cursor } });
            if (error) return { error };
            const page = data as Api.Page<Item>;
            items.push(...page.items);
            cursor = page.nextCursor;
          }
          return { data: items };
        },
      });

    return {
      offers: list<Api.OfferSummary, Api.OffersQuery>('/offers'),
      offer: build.query<Api.Offer, string>(byId('/offers')),
      merchants: list<Api.RankedMerchant, Api.MerchantsQuery>('/merchants'),
      merchant: build.query<Api.Merchant, string>(byId('/merchants')),
      categories: list<Api.Category>('/categories'),
      points: build.query<Api.Points, undefined>({ query: () => ({ path: '/points' }) }),
      ledger: list<Api.LedgerEntry, Api.LedgerQuery>('/points/ledger'),
      products: list<Api.GiftCardProduct>('/giftcard-products'),
      product: build.query<Api.GiftCardProduct, string>(byId('/giftcard-products')),
      myCards: wholeList<Api.GiftCardOrder>('/giftcard-orders'),

      // Only sagas start these, through `write`.
      requestCode: build.mutation<unknown, Api.StartRequest>({
        query: body => ({ path: '/auth/start', method: 'POST', body, open: true }),
      }),
      verifyCode: build.mutation<Api.Credentials, Api.VerifyRequest>({
        query: body => ({ path: '/auth/verify', method: 'POST', body, open: true }),
      }),
      updateUser: build.mutation<Api.User, Pick<Api.User, 'locale'>>({
        query: body => ({ path: '/me', method: 'PATCH', body }),
      }),
      requestDeletion: build.mutation<unknown, undefined>({
        query: () => ({ path: '/me/deletion-request', method: 'POST' }),
      }),
      createClick: build.mutation<Api.Click, Api.ClickRequest>({
        query: body => ({ path: '/cashback-clicks', method: 'POST', body }),
      }),
      redeem: build.mutation<Api.GiftCardOrder, Api.RedeemRequest & { idempotencyKey: string }>({
        query: ({ idempotencyKey, ...body }) => ({
          path: '/giftcard-orders',
          method: 'POST',
          headers: { 'idempotency-key': idempotencyKey },
          body,
        }),
      }),
    };
  },
});

export const {
  useOffersInfiniteQuery,
  useOfferQuery,
  useMerchantsInfiniteQuery,
  useMerchantQuery,
  useCategoriesInfiniteQuery,
  usePointsQuery,
  useLedgerInfiniteQuery,
  useProductsInfiniteQuery,
  useProductQuery,
  useMyCardsQuery,
} = api;
