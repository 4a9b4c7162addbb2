const COMPANY_SUFFIX = /\s+(ApS|A\/S|I\/S|K\/S|P\/S|IVS)$/i;

/** The first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().replace(COMPANY_SUFFIX, "").split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords
    .map((word = "") => Array.from(word.normalize())[0])
    .join("")
    .toUpperCase();
}
