import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton, Screen } from "../../components";
import { findFolder, getFolderKind } from "../../folders/findFolder";
import { useFolderName } from "../../folders/folderDisplay";
import { useFolders } from "../../folders/queries";
import { useLayoutSize } from "../../hooks";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { FolderMessageList } from "../../messageList/FolderMessageList";
import { EditFolderButton } from "./EditFolderButton";
import { FoldersScreen } from "./FoldersScreen";

interface FolderScreenProps {
  /** The kind of a system folder, or the id of a custom folder. */
  reference: string;
}

export function FolderScreen({ reference }: FolderScreenProps): ReactElement {
  const { t } = useTranslation();
  const { data: folders } = useFolders();
  const getFolderName = useFolderName();
  const canWrite = useCanWrite();
  const hasSidebar = useLayoutSize() === "threePane";
  const kind = getFolderKind(reference);
  const folder = findFolder(folders, reference);

  // The folder is deleted, or belongs to the mailbox that was active before.
  if (kind === "custom" && !folder) return <FoldersScreen />;

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t("back")}
        onPress={() => router.dismissTo("/folders")}
      />
      {canWrite && folder?.kind === "custom" && (
        <EditFolderButton variant="surface" folder={folder} />
      )}
    </View>
  );

  return (
    <Screen>
      <FolderMessageList
        folder={reference}
        title={getFolderName(folder ?? { kind, name: "" })}
        header={!hasSidebar && header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "space-between" },
});
