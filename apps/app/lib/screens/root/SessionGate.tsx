import { useFonts } from "expo-font";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../platform/ServicesProvider";
import { useSessionState } from "../../session/SessionProvider";
import { fontAssets } from "../../theme";
import { AppOverlays } from "./AppOverlays";
import { SessionScreen } from "./SessionScreen";
import { SignedInApp } from "./SignedInApp";

/** Renders the routes only for a user who has signed in and unlocked. */
export function SessionGate(): ReactElement | null {
  const { splashScreen } = useServices();
  const status = useSessionState((state) => state.status);
  const scope = useSessionState((state) => state.scope);
  // If a font fails to load, the system font is better than no app.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = (areFontsLoaded || !!fontError) && status !== "loading";

  useEffect(() => {
    if (isReady) splashScreen.hideScreen();
  }, [isReady, splashScreen]);

  if (!isReady) return null;
  const isSetUp = status === "unlocked" || status === "locked";
  return (
    <>
      {scope && isSetUp && <SignedInApp key={scope.id} scope={scope} />}
      {status !== "unlocked" && (
        <View style={StyleSheet.absoluteFill}>
          <AppOverlays>
            <SessionScreen status={status} />
          </AppOverlays>
        </View>
      )}
    </>
  );
}
