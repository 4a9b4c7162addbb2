export { useIsLocked } from "./SessionProvider";
export {
  useApi,
  useCurrentUser,
  useUserScope,
  useUserStorage,
} from "./UserScopeProvider";
