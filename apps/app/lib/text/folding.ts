/** Letters, and text that is copied from them, can hold these unseen. */
const LINE_BREAK_HINTS = /[\u00ad\u200b\u2060]/g;

/** The form in which search compares text: "Århus" and "aarhus" are equal. */
export function foldText(text: string): string {
  return text
    .replace(LINE_BREAK_HINTS, "")
    .normalize("NFD")
    .toLowerCase()
    .replaceAll("a\u030a", "aa")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("æ", "ae")
    .replaceAll("ø", "oe")
    .replaceAll("ς", "σ");
}

export function splitSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
