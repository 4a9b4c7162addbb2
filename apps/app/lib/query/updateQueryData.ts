import type { QueryClient, QueryKey } from "@tanstack/react-query";

/** Unlike `setQueryData`, keeps the fetch time and an invalidation. */
export function updateQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  if (state?.data === undefined) return;
  queryClient.setQueryData<Data>(queryKey, update(state.data), {
    updatedAt: state.dataUpdatedAt,
  });
  if (state.isInvalidated) {
    queryClient.getQueryCache().find({ queryKey })?.invalidate();
  }
}
