import {
  getDocument,
  type PDFPageProxy,
  Util,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs";

import { DELIVERY_LIMITS } from "../../delivery/limits.js";
import { normalizeLine, truncateText } from "../../text/characters.js";
import { reflowPage, type TextLine } from "./reflow.js";

const { bodyMaxCharacters } = DELIVERY_LIMITS;

async function readPageText(page: PDFPageProxy): Promise<string> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const lines: TextLine[] = [];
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
        0.6 * Math.max(fontSize, line.fontSize)
    ) {
      const hasGap = Math.abs(left - line.right) > 0.5 * fontSize;
      line.text += hasGap ? ` ${item.str}` : item.str;
      line.right = right;
    } else if (item.str.trim()) {
      lines.push({ text: item.str, left, right, baseline, fontSize });
    }
  }

  // Symbol fonts map bullets to the private use area. PostgreSQL refuses NUL.
  const readableLines = lines
    .map((line) => ({
      ...line,
      text: normalizeLine(
        line.text
          .replace(/^\p{Co}/u, "• ")
          .replace(/[\p{Cc}\p{Co}\p{Surrogate}]/gu, " "),
      ),
    }))
    .filter(({ text }) => text !== "");
  return reflowPage(readableLines, viewport.width);
}

/** Rejects for a file that is damaged or needs a password. */
export async function readPdfText(bytes: Uint8Array): Promise<string> {
  const loadingTask = getDocument({
    // pdf.js refuses a Buffer, and takes ownership of its argument.
    data: new Uint8Array(bytes),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    let text = "";
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
      const page = await document.getPage(pageNumber);
      const pageText = await readPageText(page);
      page.cleanup();
      if (pageText) text += `${pageText}\n\n`;
      if (text.length > bodyMaxCharacters) break;
    }
    return truncateText(text.trim(), bodyMaxCharacters);
  } finally {
    await loadingTask.destroy();
  }
}
