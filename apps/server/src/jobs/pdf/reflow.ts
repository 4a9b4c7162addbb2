import { normalizeLine } from "../../text/characters.js";

/** A line of a page. Coordinates are in points, and `baseline` grows downwards. */
export interface TextLine {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

export interface TextPage {
  width: number;
  lines: TextLine[];
}

interface PageLayout {
  rightMargin: number;
  /** The distance between the lines of a paragraph, in font sizes. */
  lineSpacing: number;
}

const PARAGRAPH_GAP_FACTOR = 1.25;
const MAX_LINE_SPACING = 2;
const MIN_TEXT_WIDTH_RATIO = 0.75;
// Room for the space before a word, and for the error in its estimated width.
const WORD_PADDING_CHARACTERS = 4;

const LIST_MARKER = /^([•·▪◦*–-]|\d{1,2}\))\s/;
// In "børne- og ungeydelse" the hyphen stands for an omitted word.
const CONJUNCTION = /^(og|eller|samt|and|or)\s/;

function getLineSpacing(previous: TextLine, line: TextLine): number {
  return (line.baseline - previous.baseline) / line.fontSize;
}

function measurePage(lines: TextLine[], pageWidth: number): PageLayout {
  const spacings = lines
    .map((line, index) => getLineSpacing(lines[index - 1] ?? line, line))
    .filter((spacing) => spacing >= 1 && spacing <= MAX_LINE_SPACING)
    .sort((first, second) => first - second);
  return {
    rightMargin: lines.reduce(
      (margin, { right }) => Math.max(margin, Math.min(right, pageWidth)),
      pageWidth * MIN_TEXT_WIDTH_RATIO,
    ),
    // The lower quartile, because a short letter has as many paragraph gaps as lines.
    lineSpacing: spacings[Math.floor(spacings.length / 4)] ?? 1,
  };
}

function startsParagraph(
  previous: TextLine,
  line: TextLine,
  layout: PageLayout,
): boolean {
  const spacing = getLineSpacing(previous, line);
  return (
    spacing < 0 ||
    spacing > layout.lineSpacing * PARAGRAPH_GAP_FACTOR ||
    Math.abs(line.fontSize - previous.fontSize) > 1
  );
}

/** A line break is deliberate if the next word would have fitted before it. */
function isWrapped(
  previous: TextLine,
  line: TextLine,
  layout: PageLayout,
): boolean {
  if (LIST_MARKER.test(line.text)) return false;
  const [firstWord = ""] = line.text.split(" ", 1);
  const characterWidth = (line.right - line.left) / line.text.length;
  const wordWidth =
    (firstWord.length + WORD_PADDING_CHARACTERS) * characterWidth;
  return previous.right + wordWidth > layout.rightMargin;
}

/** Returns `previous` with the separator that `line` needs before it. */
function terminateLine(
  previous: TextLine,
  line: TextLine,
  layout: PageLayout,
): string {
  const { text } = previous;
  if (startsParagraph(previous, line, layout)) return `${text}\n\n`;
  if (!isWrapped(previous, line, layout)) return `${text}\n`;
  if (!/\S-$/.test(text) || CONJUNCTION.test(line.text)) return `${text} `;
  // "sags-/behandler" was hyphenated; "CPR-/nummer" and "e-/mail" keep their hyphen.
  const isHyphenated = /\p{Ll}{2}-$/u.test(text) && /^\p{Ll}/u.test(line.text);
  return isHyphenated ? text.slice(0, -1) : text;
}

/** Symbol fonts map bullets to the private use area, and PostgreSQL refuses NUL. */
function cleanLine(line: TextLine): TextLine {
  const text = line.text
    .replace(/^\p{Co}/u, "• ")
    .replace(/[\p{Cc}\p{Co}\p{Surrogate}]/gu, " ");
  return { ...line, text: normalizeLine(text) };
}

function reflowPage(page: TextPage): string {
  const lines = page.lines.map(cleanLine).filter(({ text }) => text !== "");
  const layout = measurePage(lines, page.width);
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      return next ? terminateLine(line, next, layout) : line.text;
    })
    .join("");
}

/** Joins the lines that only the page's width broke, so that the text wraps at any size. */
export function reflowPages(pages: TextPage[]): string {
  return pages.map(reflowPage).filter(Boolean).join("\n\n");
}
