/** Each block is a native view, and the text of a PDF can have thousands of paragraphs. */
export const MAX_BLOCK_COUNT = 100;

/** Splits at blank lines. A long text gets several paragraphs in each block. */
export function splitParagraphs(text: string): string[] {
  const paragraphs = text
    .replace(/\r\n?/g, "\n")
    .split(/\n\s*\n/)
    .filter((paragraph) => paragraph.trim() !== "")
    .map((paragraph) => paragraph.trimEnd());
  const blockSize = Math.ceil(paragraphs.length / MAX_BLOCK_COUNT);
  const blocks: string[] = [];
  for (let index = 0; index < paragraphs.length; index += blockSize) {
    blocks.push(paragraphs.slice(index, index + blockSize).join("\n\n"));
  }
  return blocks;
}
