import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PortalHost } from "./Portal";
import { ToastProvider } from "./ToastProvider";

/** Hosts dialogs, sheets and toasts. The app lock must render above it. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.root}>
      <ToastProvider>
        <PortalHost>{children}</PortalHost>
      </ToastProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
