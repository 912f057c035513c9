/** Turns a route of the contract into a cached endpoint, and the hook that a screen reads it with. */
import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import type { Input, QueryOf, Reply } from '../../../contract/routes';
import type { Page } from '../../../contract/shared';
import type { Failure, Result } from '../../services/failure';
import type { AppRoute, HttpClient } from '../../services/http';
import { api } from '../api';
import { readAgain, readMore, readWhole, type List, type Listed, type Source } from './pages';
import { useFresh } from './useFresh';

type ReadRoute = Extract<AppRoute, `GET ${string}`>;
type ListRoute = {
  [Name in ReadRoute]: Reply<Name> extends Page<Listed> ? Name : never;
}[ReadRoute];
type ItemOf<Name extends ListRoute> =
  Reply<Name> extends Page<infer Item extends Listed> ? Item : never;

export interface Query<Data = unknown> {
  /** The last answer, which stays through a failure. */
  data: Data | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  startedAt: number;
  /** When the oldest part of `data` was read. */
  readAt: number | undefined;
  refetch: () => Promise<Result<Data>>;
}

export interface ListQuery<Item> extends Query<Item[]> {
  /** Undefined at the end of the list. */
  more: { load: () => void; isLoading: boolean; failure: Failure | undefined } | undefined;
}

/** Of these lists, the offline cache keeps only the age. */
export const SECRET_ROUTES = new Set<string>();

/** Of these, it keeps nothing. */
export const UNSAVED_ROUTES = new Set<string>();

interface ReadOptions {
  isUnsaved?: boolean;
}

interface Args {
  params?: object;
  query?: object;
  /** Asks for a list's next page, under the same cache key. */
  isMore?: boolean;
}

const asFailure = (error: object | undefined): Failure =>
  error && 'kind' in error ? (error as Failure) : { kind: 'unreachable' };

function inject<Data>(
  route: ReadRoute,
  read: (http: HttpClient, args: Args, held: () => Data | undefined) => Promise<Result<Data>>,
) {
  const endpoint = api.injectEndpoints({
    endpoints: build => ({
      [route as 'read']: build.query<unknown, Args>({
        serializeQueryArgs: ({ queryArgs: { params, query = {} } }) => ({
          ...params,
          ...Object.fromEntries(Object.entries(query).filter(([, value = '']) => value !== '')),
        }),
        queryFn: (args, { extra, getState }): Promise<Result<unknown>> =>
          read(
            extra as HttpClient,
            args,
            () => endpoint.select(args)(getState() as never).data as Data | undefined,
          ),
      }),
    }),
  }).endpoints[route as 'read'];
  const { useQuery } = endpoint;
  const ask = (args: Args) => endpoint.initiate(args, { forceRefetch: true, subscribe: false });

  function useAnswer(args: Args, notBefore?: number) {
    const dispatch = useDispatch<ThunkDispatch<never, unknown, UnknownAction>>();
    const entry = useQuery(args);
    const query: Query<Data> = {
      data: entry.currentData as Data | undefined,
      failure: entry.isError ? asFailure(entry.error) : undefined,
      isFetching: entry.isFetching,
      startedAt: entry.startedTimeStamp ?? 0,
      readAt: entry.fulfilledTimeStamp,
      async refetch() {
        const { data, error, isSuccess } = await dispatch(ask(args));
        return isSuccess ? { data: data as Data } : { error: asFailure(error) };
      },
    };
    useFresh(query, notBefore);
    const wasMore = entry.originalArgs?.isMore === true;
    return { query, wasMore, askMore: () => void dispatch(ask({ ...args, isMore: true })) };
  }
  return { useAnswer, ask, matchFulfilled: endpoint.matchFulfilled };
}

/** One record. Its answer also updates, or removes, its copies in cached lists. */
export function defineRead<Name extends ReadRoute>(route: Name, { isUnsaved }: ReadOptions = {}) {
  if (isUnsaved) UNSAVED_ROUTES.add(route);
  const { useAnswer } = inject<Reply<Name>>(route, (http, args) =>
    http.send(route, args as Input<Name>),
  );
  /** `follows` is a query that this one must agree with, so it is asked again whenever that is. */
  function useRead(
    input: Input<Name>,
    options?: { follows: Pick<Query, 'startedAt'> },
  ): Query<Reply<Name>> {
    return useAnswer(input as Args, options?.follows.startedAt).query;
  }
  return { useRead };
}

interface ListOptions extends ReadOptions {
  /** A short list that is needed to its end. */
  isWhole?: boolean;
  /** Its items must not be written to plain storage. */
  isSecret?: boolean;
}

export function defineList<Name extends ListRoute>(
  route: Name,
  { isWhole, isSecret, isUnsaved }: ListOptions = {},
) {
  type Item = ItemOf<Name>;
  if (isSecret) SECRET_ROUTES.add(route);
  if (isUnsaved) UNSAVED_ROUTES.add(route);

  const { useAnswer, ask, matchFulfilled } = inject<List<Item>>(
    route,
    (http, { params, query, isMore }, held) => {
      const source: Source<Item> = {
        held,
        readPage: (cursor, limit) =>
          http.send(route, {
            params,
            query: { ...query, cursor, limit },
          } as unknown as Input<Name>) as Promise<Result<Page<Item>>>,
      };
      return (isWhole ? readWhole : isMore ? readMore : readAgain)(source);
    },
  );

  function useList(
    input: Input<Name> & { query?: Omit<QueryOf<Name>, 'cursor' | 'limit'> },
  ): ListQuery<Item> {
    const { query, wasMore, askMore } = useAnswer(input as Args);
    const { data: list, failure, isFetching } = query;
    // A list that could not be refreshed does not grow, which would pass its old rows off as new.
    const load = failure && !wasMore ? () => void query.refetch() : askMore;
    return {
      ...query,
      data: list?.items,
      readAt: list?.readAt,
      failure: wasMore ? undefined : failure,
      more: list && list.nextCursor !== null ? { load, isLoading: isFetching, failure } : undefined,
      async refetch() {
        const { data, error } = await query.refetch();
        return error ? { error } : { data: data.items };
      },
    };
  }

  return {
    useList,
    /** A thunk that reads the list with no screen showing it. */
    refresh: (input: Input<Name>) => ask(input as Args),
    isRead: matchFulfilled as (
      action: unknown,
    ) => action is UnknownAction & { payload: List<Item> },
  };
}
