import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Device, User } from "../api/generated/schema";
import { TRANSIENT_QUERY_OPTIONS } from "../query/queryClient";
import { useUserScope } from "./UserScopeProvider";

/** The user as the server sees them now; until it answers, as of sign-in. */
export function useLatestUser(isEnabled = true): User {
  const { api, user } = useUserScope();
  const { data } = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ["user"],
    queryFn: ({ signal }) => api.get("/me", { signal }),
    enabled: isEnabled,
  });
  return data ?? user;
}

export function useDevices(): UseQueryResult<Device[]> {
  const { api } = useUserScope();
  return useQuery({
    queryKey: ["devices"],
    queryFn: async ({ signal }) =>
      (await api.get("/devices", { signal })).items,
    staleTime: 0,
  });
}
