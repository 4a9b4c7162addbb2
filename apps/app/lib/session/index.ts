export { useIsLocked } from "./SessionProvider";
export { useApi, useCurrentUser, useUserScope } from "./UserScopeProvider";
