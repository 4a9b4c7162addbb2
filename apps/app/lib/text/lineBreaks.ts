import { hyphenateSync } from "hyphen/da";

/** Letters times font size on a line, at 320 points and 200% text size. */
const LINE_CAPACITY = 240;
/** Keeps the short parts of a long name whole. */
const MIN_HYPHENATED_LENGTH = 12;
const PUNCTUATED_WORD = /^[("“„']?[\p{L}-]+[)"”'.,:;!?]*$/u;
const NAME_SEPARATOR = /[._@/]\p{L}/gu;
const SUPPORT_CODE_PREFIX = /\b[A-Z]+-(?=\d\d\b)/g;
const WORD_JOINER = "\u2060";
const ZERO_WIDTH_SPACE = "\u200b";

function hyphenateWord(token: string): string {
  if (!PUNCTUATED_WORD.test(token)) return token;
  return hyphenateSync(token, { minWordLength: MIN_HYPHENATED_LENGTH });
}

function mapLongTokens(
  text: string,
  fontSize: number,
  mapToken: (token: string) => string,
): string {
  return text.replace(/\S+/g, (token) =>
    token.length * fontSize >= LINE_CAPACITY ? mapToken(token) : token,
  );
}

/**
 * Adds soft hyphens to long words, by Danish rules because the post is Danish
 * in either app language. Addresses and numbers stay unchanged for copying.
 */
export function hyphenateLongWords(text: string, fontSize: number): string {
  return mapLongTokens(text, fontSize, hyphenateWord);
}

/**
 * Also breaks file names and addresses, and keeps a support code on one line.
 * Not for text that can be copied.
 */
export function addLineBreakHints(text: string, fontSize: number): string {
  const joinedText = text.replace(SUPPORT_CODE_PREFIX, `$&${WORD_JOINER}`);
  return mapLongTokens(joinedText, fontSize, (token) =>
    token
      .replace(NAME_SEPARATOR, `${ZERO_WIDTH_SPACE}$&`)
      .split(ZERO_WIDTH_SPACE)
      .map(hyphenateWord)
      .join(ZERO_WIDTH_SPACE),
  );
}
