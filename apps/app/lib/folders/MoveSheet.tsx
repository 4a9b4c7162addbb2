import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Folder, MessageHeader } from "../api/generated/schema";
import { Sheet, SheetRow } from "../components";
import { ErrorBanner } from "../errors";
import { useMoveActions } from "../messages/useMoveActions";
import { getFolderIcon, useFolderName } from "./folderDisplay";
import { FolderNameDialog } from "./FolderNameDialog";
import { FolderSkeletons } from "./FolderSkeletons";
import { getMoveTargets } from "./getMoveTargets";
import { useFolders } from "./queries";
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
              <SheetRow
                key={folder.id}
                icon={getFolderIcon(folder.kind)}
                title={getFolderName(folder)}
                onPress={() => moveToFolder(folder)}
              />
            ))}
            <SheetRow
              tone="primary"
              icon="add-circle-outline"
              title={t("newFolder")}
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
