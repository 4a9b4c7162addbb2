import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Authority } from "../api/generated/schema";
import { useApi } from "../session";
import { authorityKeys } from "./authorityKeys";

const STALE_TIME_MS = 60 * 60 * 1000;

/** The whole directory, so that it can be searched offline. */
export function useAuthorities(): UseQueryResult<Authority[]> {
  const api = useApi();
  return useQuery({
    queryKey: authorityKeys.list,
    queryFn: async ({ signal }) =>
      (await api.get("/authorities", { signal })).items,
    staleTime: STALE_TIME_MS,
  });
}
