import type { IconName } from "../components";

type FileKind = "pdf" | "image" | "other";

/** The types that the viewer shows. SVG is excluded: it can load remote content. */
const VIEWABLE_EXTENSIONS = new Map([
  ["application/pdf", "pdf"],
  ["image/jpeg", "jpg"],
  ["image/png", "png"],
  ["image/gif", "gif"],
  ["image/webp", "webp"],
]);

const FILE_ICONS: Record<FileKind, IconName> = {
  pdf: "document-text-outline",
  image: "image-outline",
  other: "document-outline",
};

const BIDI_CONTROL_CHARACTERS = /[\u202a-\u202e\u2066-\u2069]/g;

/** "Text/HTML; charset=utf-8" gives "text/html". */
export function normalizeMimeType(mimeType: string): string {
  return mimeType.replace(/;.*/, "").trim().toLowerCase();
}

/** Returns undefined for a type that the viewer cannot show. */
export function getViewableExtension(mimeType: string): string | undefined {
  return VIEWABLE_EXTENSIONS.get(normalizeMimeType(mimeType));
}

export function getFileKind(mimeType: string): FileKind {
  const extension = getViewableExtension(mimeType);
  if (!extension) return "other";
  return extension === "pdf" ? "pdf" : "image";
}

export function getFileIcon(mimeType: string): IconName {
  return FILE_ICONS[getFileKind(mimeType)];
}

/** A right-to-left override can make "fdp.exe" read as "exe.pdf". */
export function stripBidiControls(fileName: string): string {
  return fileName.replace(BIDI_CONTROL_CHARACTERS, "");
}
