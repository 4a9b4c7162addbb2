import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../api/generated/limits";
import type { Folder } from "../../api/generated/schema";
import { ListRow } from "../../components";
import { useUnsentCount } from "../../drafts/useUnsentCount";
import { getFolderReference } from "../../folders/findFolder";
import { getFolderIcon, useFolderName } from "../../folders/folderDisplay";

interface FolderRowProps {
  folder: Folder;
  /** Replaces the chevron. */
  action?: ReactNode;
}

export function FolderRow({ folder, action }: FolderRowProps): ReactElement {
  const { t } = useTranslation("folders");
  const getFolderName = useFolderName();
  const unsentCount = useUnsentCount();
  const showsUnread = folder.kind !== "trash" && folder.unreadCount > 0;

  function describeContents(): string | undefined {
    if (showsUnread) return t("unread", { count: folder.unreadCount });
    if (folder.kind === "trash") {
      return t("trashRetention", { days: LIMITS.trashRetentionDays });
    }
    if (folder.kind === "sent" && unsentCount > 0) {
      return t("drafts", { count: unsentCount });
    }
    return undefined;
  }

  return (
    <ListRow
      icon={getFolderIcon(folder.kind)}
      title={getFolderName(folder)}
      value={describeContents()}
      valueColor={showsUnread ? "primary" : "textSecondary"}
      chevron={!action}
      action={action}
      onPress={() =>
        router.navigate(
          folder.kind === "inbox"
            ? "/"
            : `/folders/${getFolderReference(folder)}`,
        )
      }
    />
  );
}
