import { type Language, LOCALES } from "./languages";

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const formatCache = new Map<Language, Intl.NumberFormat>();

/** The size in MB without the unit, such as "3.1". */
export function formatMegabytes(language: Language, byteCount: number): string {
  let format = formatCache.get(language);
  if (!format) {
    format = new Intl.NumberFormat(LOCALES[language], {
      maximumFractionDigits: 1,
    });
    formatCache.set(language, format);
  }
  // Rounds up, so that a size above a limit never reads as equal to the limit.
  return format.format(Math.ceil((byteCount / MEGABYTE) * 10) / 10);
}

/** "214 kB" or "1.2 MB". */
export function formatFileSize(language: Language, byteCount: number): string {
  const kilobyteCount = Math.ceil(byteCount / KILOBYTE);
  return kilobyteCount < 1000
    ? `${kilobyteCount} kB`
    : `${formatMegabytes(language, byteCount)} MB`;
}
