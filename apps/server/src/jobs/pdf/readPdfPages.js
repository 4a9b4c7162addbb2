import {
  getDocument,
  Util,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";

/** @import { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs" */
/** @import { TextLine, TextPage } from "./reflow.js" */

// In font sizes. A superscript stays on its line, and a table's cells stay apart.
const MAX_BASELINE_SHIFT = 0.6;
const MIN_CELL_GAP = 0.5;

/**
 * @param {PDFPageProxy} page
 * @returns {Promise<TextPage>}
 */
async function readPage(page) {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  /** @type {TextLine[]} */
  const lines = [];
  for (const item of items) {
    if (!("str" in item) || item.str === "") continue;
    const [, , skew, scale, left, baseline] = Util.transform(
      viewport.transform,
      item.transform,
    );
    const fontSize = Math.hypot(skew, scale);
    const right = left + item.width;
    const line = lines.at(-1);
    if (
      line &&
      Math.abs(baseline - line.baseline) <
        MAX_BASELINE_SHIFT * Math.max(fontSize, line.fontSize)
    ) {
      const hasGap = Math.abs(left - line.right) > MIN_CELL_GAP * fontSize;
      line.text += hasGap ? ` ${item.str}` : item.str;
      line.right = right;
    } else if (item.str.trim()) {
      lines.push({ text: item.str, left, right, baseline, fontSize });
    }
  }
  page.cleanup();
  return { width: viewport.width, lines };
}

/**
 * Stops after the line that exceeds `maxCharacters`. Rejects for a file that is
 * damaged or needs a password.
 *
 * @param {Uint8Array} bytes
 * @param {number} maxCharacters
 * @returns {Promise<TextPage[]>}
 */
export async function readPdfPages(bytes, maxCharacters) {
  const loadingTask = getDocument({
    // pdf.js refuses a Buffer, and takes ownership of its argument.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    const pages = [];
    let characterCount = 0;
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const page = await readPage(await document.getPage(pageNumber));
      pages.push(page);
      for (const [index, line] of page.lines.entries()) {
        characterCount += line.text.length;
        if (characterCount <= maxCharacters) continue;
        page.lines.length = index + 1;
        return pages;
      }
    }
    return pages;
  } finally {
    await loadingTask.destroy();
  }
}
