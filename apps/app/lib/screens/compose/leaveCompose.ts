import { router } from "expo-router";

/** A link can open the screen with nothing below it. */
export function leaveCompose(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
