import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListRow, Sheet } from "../components";
import { ErrorBanner } from "../errors";
import type { MessageHeader } from "../messages/types";
import { useMoveActions } from "../messages/useMoveActions";
import { radii } from "../theme";
import { getFolderIcon, useFolderName } from "./folderDisplay";
import { FolderNameDialog } from "./FolderNameDialog";
import { FolderSkeletons } from "./FolderSkeletons";
import { getMoveTargets } from "./getMoveTargets";
import { useFolders } from "./queries";
import type { Folder } from "./types";
import { useFolderActions } from "./useFolderActions";

interface MoveSheetProps {
  /** The sheet is hidden while this is null. */
  messages: MessageHeader[] | null;
  onClose: () => void;
  onMoved?: () => void;
}

export function MoveSheet({
  messages,
  ...props
}: MoveSheetProps): ReactElement | null {
  // Mounted on demand, so that opening a letter does not refetch the folders.
  return messages && <OpenMoveSheet messages={messages} {...props} />;
}

function OpenMoveSheet({
  messages,
  onClose,
  onMoved,
}: MoveSheetProps & { messages: MessageHeader[] }): ReactElement {
  const { t } = useTranslation("folders");
  const { data: folders, error, refetch } = useFolders();
  const { createFolder } = useFolderActions();
  const { moveMessages } = useMoveActions();
  const getFolderName = useFolderName();
  const [isCreating, setIsCreating] = useState(false);

  function moveToFolder(folder: Folder): void {
    moveMessages(messages, folder);
    onClose();
    onMoved?.();
  }

  return (
    <>
      <Sheet
        visible
        title={t("moveTitle", { count: messages.length })}
        onClose={onClose}
      >
        {!folders && !error && <FolderSkeletons />}
        {!folders && !!error && (
          <ErrorBanner error={error} onRetry={() => void refetch()} />
        )}
        {folders && (
          <View>
            {getMoveTargets(folders, messages).map((folder) => (
              <ListRow
                key={folder.id}
                icon={getFolderIcon(folder.kind)}
                title={getFolderName(folder)}
                style={styles.row}
                onPress={() => moveToFolder(folder)}
              />
            ))}
            <ListRow
              tone="primary"
              icon="add-circle-outline"
              title={t("newFolder")}
              style={styles.row}
              onPress={() => setIsCreating(true)}
            />
          </View>
        )}
      </Sheet>
      {isCreating && (
        <FolderNameDialog
          title={t("newFolder")}
          submitLabel={t("createAndMove")}
          onSubmit={(name) => createFolder(name).then(moveToFolder)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: radii.card } });
