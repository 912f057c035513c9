import { MutationCache, QueryClient, useQuery } from '@tanstack/react-query';
import type { Input, RouteName } from '../../contract/routes';
import { call, refusalOf } from './client';

export type ReadRoute = Extract<RouteName, `GET ${string}`>;

/** Whatever came of a write, all that is on the page is read again. A write never waits for the network to return. */
export function createQueryClient() {
  const client: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSettled: () => client.invalidateQueries() }),
    defaultOptions: {
      queries: { networkMode: 'offlineFirst', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return client;
}

export const useRead = <Name extends ReadRoute>(route: Name, input: Input<Name>, enabled = true) =>
  useQuery({ queryKey: [route, input], queryFn: () => call(route, input), enabled });

export const isMissing = (error: unknown) => refusalOf(error)?.error === 'not_found';
