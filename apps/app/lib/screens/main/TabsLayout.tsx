import { Tabs } from "expo-router/js-tabs";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useLayoutSize } from "../../hooks";
import {
  useMailboxState,
  useMailboxStore,
} from "../../mailboxes/useMailboxStore";
import { HasDetailPaneContext } from "../../messages/useOpenMessage";
import { DetailPane } from "./DetailPane";
import { Sidebar } from "./Sidebar";
import { TabBar } from "./TabBar";
import { usePaneNavigation } from "./usePaneNavigation";

const LIST_PANE_WIDTH = 370;

/** One tree for every window size, so that a resize remounts no screen. */
export function TabsLayout(): ReactElement {
  const layoutSize = useLayoutSize();
  const mailboxStore = useMailboxStore();
  const isSelecting = useMailboxState((state) => state.isSelecting);
  const [isInSettings, setIsInSettings] = useState(false);
  const isWide = layoutSize !== "phone";
  const hasSidebar = layoutSize === "threePane";
  const hasDetailPane = isWide && !isInSettings;
  usePaneNavigation(isWide);

  function handleTabFocus(tabName: string): void {
    setIsInSettings(tabName === "settings");
    if (tabName === "settings") mailboxStore.setState({ paneMessageId: null });
  }

  return (
    <HasDetailPaneContext value={hasDetailPane}>
      <View style={styles.panes}>
        {hasSidebar && <Sidebar />}
        <View style={hasDetailPane ? styles.listPane : styles.onlyPane}>
          <Tabs
            screenOptions={{ headerShown: false }}
            screenListeners={({ route }) => ({
              focus: () => handleTabFocus(route.name),
            })}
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
  listPane: { width: LIST_PANE_WIDTH },
  onlyPane: { flex: 1 },
});
