import {
  QueryClient,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { QueryScope } from '../lib/actions/queries';
import { useRuntime } from './runtime-context';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Reads are local. The default mode would pause them while the phone is offline.
        networkMode: 'always',
        // Every write invalidates all queries, so an unobserved result is not worth keeping.
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** `queryKey` must hold every input of `read`. The result is refreshed after each write. */
export function useDatabaseQuery<T>(
  queryKey: readonly unknown[],
  read: (scope: QueryScope) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, 'enabled' | 'placeholderData'>,
): UseQueryResult<T> {
  const runtime = useRuntime();
  return useQuery({ queryKey, queryFn: () => runtime.query(read), ...options });
}
