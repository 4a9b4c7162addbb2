import { usePathname } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "../../hooks";
import { useMailboxState } from "../../mailboxes/useMailboxStore";
import { HasDetailPaneContext } from "../../messages/useOpenMessage";
import { layout } from "../../theme";
import { DetailPane } from "./DetailPane";
import { Sidebar } from "./Sidebar";
import { TabBar } from "./TabBar";
import { usePaneNavigation } from "./usePaneNavigation";

/** One tree for every window size, so that a resize remounts no screen. */
export function TabsLayout(): ReactElement {
  const layoutSize = useLayoutSize();
  const isSelecting = useMailboxState((state) => state.isSelecting);
  const isInSettings = usePathname().startsWith("/settings");
  const isWide = layoutSize !== "phone";
  const hasSidebar = layoutSize === "threePane";
  const hasDetailPane = isWide && !isInSettings;
  usePaneNavigation({ isWide, isInSettings });

  return (
    <HasDetailPaneContext value={hasDetailPane}>
      <View style={styles.panes}>
        {hasSidebar && <Sidebar />}
        <View style={hasDetailPane ? styles.listPane : styles.onlyPane}>
          <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) =>
              !hasSidebar && !isSelecting && <TabBar {...props} />
            }
          >
            <Tabs.Screen name="index" />
          </Tabs>
        </View>
        {hasDetailPane && <DetailPane />}
      </View>
    </HasDetailPaneContext>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: layout.listPaneWidth },
  onlyPane: { flex: 1 },
});
