import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import type { Folder } from "../api/generated/schema";
import type { IconName } from "../components";

const FOLDER_ICONS = {
  inbox: "file-tray",
  sent: "paper-plane",
  archive: "archive",
  trash: "trash",
  custom: "folder",
} as const;

export function getFolderIcon(
  kind: Folder["kind"],
  isActive = false,
): IconName {
  return isActive ? FOLDER_ICONS[kind] : `${FOLDER_ICONS[kind]}-outline`;
}

/** Returns a function that names a system folder in the user's language. */
export function useFolderName(): (
  folder: Pick<Folder, "kind" | "name">,
) => string {
  const { t } = useTranslation("navigation");
  return useCallback(
    ({ kind, name }) => (kind === "custom" ? name : t(`systemFolder.${kind}`)),
    [t],
  );
}
