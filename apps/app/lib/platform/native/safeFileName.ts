const MAX_NAME_BYTES = 255;

/** Separators, control characters, and what Android's URI parser rejects. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|[\]^\u0000-\u001f]/g;

/** Makes a sender's file name one valid path segment, and keeps its extension. */
export function toSafeFileName(fileName: string): string {
  const name =
    fileName.replace(UNSAFE_CHARACTERS, "_").replace(/^\.+/, "_") || "_";
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? "";
  const stem = Array.from(name.slice(0, name.length - extension.length));
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join("") + extension).length > MAX_NAME_BYTES) {
    stem.pop();
  }
  return stem.join("") + extension;
}
