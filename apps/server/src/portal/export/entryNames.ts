import { sanitizeFileName } from "../../attachments/fileName.js";

// Three levels of this length leave room under Windows' 260-character path limit.
const MAX_STEM_BYTES = 64;
const EXTENSION = /\.[a-z\d]{1,8}$/i;
const WINDOWS_RESERVED_CHARACTERS = /[<>:"|?*]/g;
const WINDOWS_DEVICE_NAME = /^(?=(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$))/i;

/** Never splits a character. */
function truncateBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}

/** Windows drops trailing dots and spaces, and a leading dot hides a file elsewhere. */
function sanitizeStem(stem: string): string {
  return truncateBytes(
    stem.replace(WINDOWS_RESERVED_CHARACTERS, "_"),
    MAX_STEM_BYTES,
  )
    .replace(/^[. ]+|[. ]+$/g, "")
    .replace(WINDOWS_DEVICE_NAME, "_");
}

/** Windows and macOS ignore letter case. */
function getComparisonKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize("NFC");
}

/**
 * Returns a function that gives each entry of one directory a name that is valid
 * and distinct on Windows, macOS and Linux: "Brev.pdf", "Brev (2).pdf".
 */
export function createNameAllocator(
  fallbackStem: string,
): (name: string) => string {
  const useCounts = new Map<string, number>();
  return (name) => {
    const fileName = sanitizeFileName(name);
    const extension = EXTENSION.exec(fileName)?.[0] ?? "";
    const stem =
      sanitizeStem(fileName.slice(0, fileName.length - extension.length)) ||
      fallbackStem;

    const key = getComparisonKey(stem + extension);
    let useCount = useCounts.get(key) ?? 0;
    let uniqueName;
    do {
      useCount++;
      uniqueName =
        useCount === 1 ? stem + extension : `${stem} (${useCount})${extension}`;
    } while (useCounts.has(getComparisonKey(uniqueName)));
    useCounts.set(getComparisonKey(uniqueName), 1).set(key, useCount);
    return uniqueName;
  };
}
