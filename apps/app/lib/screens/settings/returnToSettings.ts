import { router } from "expo-router";

/** Also works from a page that was opened by a link, and so has no history. */
export function returnToSettings(): void {
  router.dismissTo("/settings");
}
