import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Folder } from "../api/generated/schema";
import { type IconName, StatusView } from "../components";
import { getFolderIcon } from "../folders/folderDisplay";
import type { MessageFilter } from "../messages/listSource";

interface FolderEmptyStateProps {
  kind: Folder["kind"];
  filter: MessageFilter;
}

function getIcon({
  kind,
  filter,
}: FolderEmptyStateProps): IconName | undefined {
  if (filter === "unread") return "checkmark-done";
  if (filter === "flagged") return "flag-outline";
  return kind === "inbox" ? undefined : getFolderIcon(kind);
}

export function FolderEmptyState(props: FolderEmptyStateProps): ReactElement {
  const { t } = useTranslation("messageList");
  const state = props.filter === "all" ? props.kind : props.filter;
  return (
    <StatusView
      icon={getIcon(props)}
      tone="primary"
      title={t(`empty.${state}.title`)}
      message={t(`empty.${state}.message`)}
    />
  );
}
