/** The stored form of typed text: NFC, LF line ends, trimmed. */
function normalizeText(text: string): string {
  return text.normalize("NFC").replace(/\r\n?/g, "\n").trim();
}

/** The stored form of a one-line field: each run of white space is one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, " ");
}

/** Counts the code points of the stored form. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Shortens `text` to `maxCharacters` code points, the last one an ellipsis. */
export function truncateText(text: string, maxCharacters: number): string {
  const characters = Array.from(text);
  if (characters.length <= maxCharacters) return text;
  return `${characters.slice(0, maxCharacters - 1).join("")}…`;
}
