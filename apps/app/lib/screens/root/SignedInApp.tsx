import { Slot } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { IsBehindLockContext } from "../../hooks";
import { NotificationSync } from "../../notifications/NotificationSync";
import { useIsLocked } from "../../session";
import type { UserScope } from "../../session/userScope";
import { UserScopeProvider } from "../../session/UserScopeProvider";
import { MinorNoticeGate } from "../minor/MinorNoticeGate";
import { AppOverlays } from "./AppOverlays";
import { PrivacyCover } from "./PrivacyCover";

/**
 * The routes, with their sheets and dialogs. While the app is locked they stay
 * mounted, so that the user returns to the same screen and draft, but nothing
 * of them can be seen, touched or reached by a screen reader.
 */
export function SignedInApp({ scope }: { scope: UserScope }): ReactElement {
  const isLocked = useIsLocked();

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View
      aria-hidden={isLocked}
      collapsable={false}
      style={[styles.layer, isLocked && styles.hidden]}
    >
      <UserScopeProvider scope={scope}>
        <IsBehindLockContext value={isLocked}>
          <AppOverlays>
            <MinorNoticeGate>
              <Slot />
              <NotificationSync />
            </MinorNoticeGate>
          </AppOverlays>
        </IsBehindLockContext>
      </UserScopeProvider>
      <PrivacyCover />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  // `display: "none"` would destroy the native views and their scroll offsets.
  hidden: { opacity: 0, pointerEvents: "none" },
});
