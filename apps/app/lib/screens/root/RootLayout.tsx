import { ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useLayoutEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { useServices } from "../../platform/ServicesProvider";
import { restoreLanguage } from "../../preferences/language";
import { SessionProvider } from "../../session/SessionProvider";
import { createStyles } from "../../theme";
import { SessionGate } from "./SessionGate";
import { useNavigationTheme } from "./useNavigationTheme";

export function RootLayout(): ReactElement {
  const services = useServices();
  const styles = useStyles();
  const navigationTheme = useNavigationTheme();
  useLayoutEffect(() => restoreLanguage(services), [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <ThemeProvider value={navigationTheme}>
          <SessionProvider>
            <SessionGate />
          </SessionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.canvasTop },
}));
