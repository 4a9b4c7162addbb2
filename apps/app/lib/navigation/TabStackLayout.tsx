import { Stack } from "expo-router";
import type { ReactElement } from "react";

/** The stack inside one tab. Its screens draw their own headers. */
export function TabStackLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
