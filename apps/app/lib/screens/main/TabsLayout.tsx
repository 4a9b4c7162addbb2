import { usePathname } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "../../hooks";
import {
  useMailboxState,
  useMailboxStore,
} from "../../mailboxes/useMailboxStore";
import { HasDetailPaneContext } from "../../messages/useOpenMessage";
import { layout } from "../../theme";
import { DetailPane } from "./DetailPane";
import { Sidebar } from "./Sidebar";
import { TabBar } from "./TabBar";
import { useMoveToRoute } from "./usePaneNavigation";

/** One tree for every window size, so that a resize remounts no screen. */
export function TabsLayout(): ReactElement {
  const layoutSize = useLayoutSize();
  const mailboxStore = useMailboxStore();
  const isSelecting = useMailboxState((state) => state.isSelecting);
  const hasPaneMessage = useMailboxState((state) => !!state.paneMessageId);
  const pathname = usePathname();
  const isInSettings = pathname.startsWith("/settings");
  const isWide = layoutSize !== "phone";
  const hasSidebar = layoutSize === "threePane";
  // The PIN keypad needs the height.
  const hasTabBar = !hasSidebar && !isSelecting && pathname !== "/settings/pin";
  const hasDetailPane = isWide && !isInSettings;
  useMoveToRoute();

  useEffect(() => {
    if (isInSettings) mailboxStore.setState({ paneMessageId: null });
  }, [isInSettings, mailboxStore]);

  return (
    <HasDetailPaneContext value={hasDetailPane}>
      <View style={styles.panes}>
        {hasSidebar && <Sidebar />}
        <View style={hasDetailPane ? styles.listPane : styles.onlyPane}>
          <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => hasTabBar && <TabBar {...props} />}
          >
            <Tabs.Screen name="index" />
          </Tabs>
        </View>
        {(isWide ? hasDetailPane : hasPaneMessage) && (
          // On a phone the pane covers the list until its message has moved to a route.
          <View
            style={hasDetailPane ? styles.detailPane : StyleSheet.absoluteFill}
          >
            <DetailPane />
          </View>
        )}
      </View>
    </HasDetailPaneContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: layout.listPaneWidth },
  detailPane: { flex: 1 },
  onlyPane: { flex: 1 },
});
