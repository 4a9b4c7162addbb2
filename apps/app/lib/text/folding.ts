/** The form in which search compares text: "Århus" and "aarhus" are equal. */
export function foldText(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replaceAll("å", "aa")
    .replaceAll("æ", "ae")
    .replaceAll("ø", "oe")
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "");
}

export function splitSearchWords(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}
