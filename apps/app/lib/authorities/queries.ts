import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Authority } from "../api/generated/schema";
import { useApi } from "../session";
import { HOUR_MS } from "../time/constants";
import { authorityKeys } from "./authorityKeys";

/** The whole directory, so that it can be searched offline. */
export function useAuthorities(): UseQueryResult<Authority[]> {
  const api = useApi();
  return useQuery({
    queryKey: authorityKeys.list,
    queryFn: async ({ signal }) =>
      (await api.get("/authorities", { signal })).items,
    staleTime: HOUR_MS,
  });
}
