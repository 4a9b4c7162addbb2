import { router, usePathname } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Folder } from "../../api/generated/schema";
import { Button, SectionHeader } from "../../components";
import { findFolder, SYSTEM_FOLDER_KINDS } from "../../folders/findFolder";
import { getFolderIcon } from "../../folders/folderDisplay";
import { useFolders } from "../../folders/queries";
import { SwitcherControls } from "../../mailboxes/SwitcherControls";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { createStyles, layout, spacing } from "../../theme";
import { SidebarItem } from "./SidebarItem";

const SIDEBAR_WIDTH = 256;

/** Reuses the open folder screen, or each visit would add one to the stack. */
function openFolderPath(path: string): void {
  router.navigate(path, { dangerouslySingular: (routeName) => routeName });
}

export function Sidebar(): ReactElement {
  const { t } = useTranslation("navigation");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const canWrite = useCanWrite();
  const { data: folders } = useFolders();
  const customFolders = folders?.filter(({ system }) => !system) ?? [];
  const isInSettings = pathname.startsWith("/settings");

  function renderFolder(
    reference: string,
    kind: Folder["kind"],
    label: string,
  ): ReactElement {
    const path = kind === "inbox" ? "/" : `/folders/${reference}`;
    return (
      <SidebarItem
        key={reference}
        label={label}
        icon={getFolderIcon(kind, pathname === path)}
        isActive={pathname === path}
        unreadCount={findFolder(folders, reference)?.unreadCount}
        onPress={() => openFolderPath(path)}
      />
    );
  }

  return (
    <ScrollView
      role="navigation"
      style={styles.sidebar}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <View style={styles.controls}>
        <SwitcherControls />
        {canWrite && (
          <Button
            icon="create-outline"
            label={t("write")}
            onPress={() => router.navigate("/compose")}
          />
        )}
      </View>
      {SYSTEM_FOLDER_KINDS.map((kind) =>
        renderFolder(kind, kind, t(`systemFolder.${kind}`)),
      )}
      {(canWrite || customFolders.length > 0) && (
        <SectionHeader title={t("yourFolders")} style={styles.heading} />
      )}
      {customFolders.map(({ id, kind, name }) => renderFolder(id, kind, name))}
      {canWrite && (
        <SidebarItem
          label={t("editFolders")}
          icon="options-outline"
          isActive={pathname === "/folders"}
          onPress={() => openFolderPath("/folders")}
        />
      )}
      <View style={styles.spacer} />
      <SidebarItem
        label={t("tab.search")}
        icon={pathname === "/search" ? "search" : "search-outline"}
        isActive={pathname === "/search"}
        onPress={() => router.navigate("/search")}
      />
      <SidebarItem
        label={t("tab.settings")}
        icon={isInSettings ? "settings" : "settings-outline"}
        isActive={isInSettings}
        onPress={() => router.navigate("/settings")}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: {
    flexGrow: 0,
    flexShrink: 0,
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, paddingHorizontal: layout.screenMargin },
  controls: { gap: spacing.sm, paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.md, paddingTop: spacing.lg },
  spacer: { flexGrow: 1, minHeight: spacing.lg },
}));
