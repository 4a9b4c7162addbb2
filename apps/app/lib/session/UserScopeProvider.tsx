import { QueryClientProvider } from "@tanstack/react-query";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from "react";

import type { Api } from "../api";
import type { User } from "../api/generated/schema";
import { ServicesProvider, useServices } from "../platform/ServicesProvider";
import { createSessionFileStorage } from "./sessionFileStorage";
import type { UserScope } from "./userScope";

const UserScopeContext = createContext<UserScope | null>(null);

interface UserScopeProviderProps {
  scope: UserScope;
  children: ReactNode;
}

export function UserScopeProvider({
  scope,
  children,
}: UserScopeProviderProps): ReactElement {
  const services = useServices();
  const sessionServices = useMemo(
    () => ({
      ...services,
      files: createSessionFileStorage(services.files, scope.signal),
    }),
    [services, scope],
  );

  return (
    <ServicesProvider services={sessionServices}>
      <UserScopeContext value={scope}>
        <QueryClientProvider client={scope.queryClient}>
          {children}
        </QueryClientProvider>
      </UserScopeContext>
    </ServicesProvider>
  );
}

export function useUserScope(): UserScope {
  const scope = use(UserScopeContext);
  if (!scope) {
    throw new Error("useUserScope requires a UserScopeProvider ancestor.");
  }
  return scope;
}

/** The user as of the last sign-in. */
export function useCurrentUser(): User {
  return useUserScope().user;
}

export function useApi(): Api {
  return useUserScope().api;
}
