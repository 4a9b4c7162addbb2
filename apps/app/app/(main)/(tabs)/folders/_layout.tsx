import { Stack } from "expo-router";
import type { ReactElement } from "react";

export const unstable_settings = { anchor: "index" };

export default function FoldersLayout(): ReactElement {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* Opening a folder from another tab replaces the list that is open. */}
      <Stack.Screen
        name="[id]"
        dangerouslySingular={(name) => name}
        // A full-screen back swipe would compete with swipe to flag.
        options={{ fullScreenGestureEnabled: false }}
      />
    </Stack>
  );
}
