import { MutationCache, QueryClient } from "@tanstack/react-query";

/**
 * Screens read stored data with `useQuery` and change it with `useMutation`. A successful mutation refetches every
 * query, or only those whose keys `meta.invalidates` lists. A failed one calls `showError`, unless `meta.showsOwnError`.
 */
export function createQueryClient(showError) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The data is on the device, so it needs no connection and changes only through a mutation.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: 0, retry: false, structuralSharing: false },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess(_result, _variables, _context, { meta }) {
        for (const queryKey of meta?.invalidates ?? [[]]) {
          queryClient.invalidateQueries({ queryKey });
        }
      },
      onError(error, _variables, _context, { meta }) {
        if (!meta?.showsOwnError) {
          showError(error);
        }
      },
    }),
  });
  return queryClient;
}
