import { useTranslation } from "react-i18next";

import { useFormatter } from "../i18n";
import { getViewableExtension } from "./fileTypes";
import type { FileMetadata } from "./types";

const EXTENSION_PATTERN = /\.([a-z0-9]{1,5})$/i;

/** Returns a function that describes a file, as in "PDF · 380 kB". */
export function useFileDescription(): (file: FileMetadata) => string {
  const { t } = useTranslation("attachments");
  const { formatFileSize } = useFormatter();

  return ({ fileName, mimeType, sizeBytes }) => {
    const extension =
      getViewableExtension(mimeType) ?? EXTENSION_PATTERN.exec(fileName)?.[1];
    const typeName = extension?.toUpperCase() ?? t("unknownType");
    return `${typeName} · ${formatFileSize(sizeBytes)}`;
  };
}
