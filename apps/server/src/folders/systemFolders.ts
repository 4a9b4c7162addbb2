import type { SystemFolderKind } from "../api/folders/schemas.js";

/** No custom folder may take one of these names, in either language. */
export const SYSTEM_FOLDER_NAMES: Record<
  SystemFolderKind,
  { en: string; da: string }
> = {
  inbox: { en: "Inbox", da: "Indbakke" },
  sent: { en: "Sent", da: "Sendt" },
  archive: { en: "Archive", da: "Arkiv" },
  trash: { en: "Trash", da: "Papirkurv" },
};
