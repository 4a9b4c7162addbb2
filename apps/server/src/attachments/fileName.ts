import { normalizeLine } from "../text/characters.js";

/**
 * Keeps a file name from naming a directory, and from disguising its extension
 * with a right-to-left override.
 */
export function sanitizeFileName(fileName: string): string {
  return normalizeLine(fileName)
    .replace(/[/\\]/g, "_")
    .replace(/[\p{Control}\p{Bidi_Control}]/gu, "");
}
