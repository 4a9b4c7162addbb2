import { QueryCache, QueryClient } from "@tanstack/react-query";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { isTransient?: boolean };
  }
}

/** For a query that is never written to the device, such as a search. */
export const TRANSIENT_QUERY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 60_000,
};

export function createQueryClient(
  onQueryError?: (error: unknown) => void,
): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => onQueryError?.(error) }),
    defaultOptions: {
      queries: {
        // Being offline is an error that screens show, not a silent pause.
        networkMode: "always",
        retry: false,
        staleTime: 30_000,
        // The persister bounds the cache by least-recent use instead.
        gcTime: Infinity,
        refetchOnWindowFocus: "always",
        refetchOnReconnect: "always",
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
