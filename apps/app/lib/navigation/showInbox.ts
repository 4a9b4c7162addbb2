import { router } from "expo-router";

/** `dismissTo("/")` would do nothing on another tab, which is not a stack. */
export function showInbox(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}
