export { removeMailboxQueries } from "./mailboxQueries";
export { OfflineBanner } from "./OfflineBanner";
export { TRANSIENT_QUERY_OPTIONS } from "./queryClient";
export { useIsOffline } from "./useIsOffline";
