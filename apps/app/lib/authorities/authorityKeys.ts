import type { QueryClient } from "@tanstack/react-query";

export const authorityKeys = { list: ["authorities"] as const };

export function invalidateAuthorities(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: authorityKeys.list });
}
