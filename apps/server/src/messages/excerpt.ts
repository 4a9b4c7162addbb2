import { truncateText } from "../text/characters.js";
import { foldText } from "../text/folding.js";

const TOKENS_BEFORE_MATCH = 4;
const EXCERPT_MAX_CHARACTERS = 160;

/** Cuts `line` to the text around the first match of one of the folded `words`. */
export function createExcerpt(line: string, words: string[]): string {
  const tokens = line.trim().split(/\s+/);
  const matchIndex = tokens.findIndex((token) => {
    const foldedToken = foldText(token);
    return words.some((word) => foldedToken.includes(word));
  });
  const startIndex = Math.max(0, matchIndex - TOKENS_BEFORE_MATCH);
  const text = tokens
    .slice(startIndex)
    .join(" ")
    .slice(0, 2 * EXCERPT_MAX_CHARACTERS + 1);
  return truncateText(
    startIndex > 0 ? `…${text}` : text,
    EXCERPT_MAX_CHARACTERS,
  );
}
