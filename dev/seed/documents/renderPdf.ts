import {
  breakTextIntoLines,
  PageSizes,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  rgb,
  StandardFonts,
} from "pdf-lib";

import type { Block } from "./blocks";

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 64;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BODY_SIZE = 12;
const LINE_SPACING = 1.45;
const BLOCK_GAP = 12;
const ACCENT = rgb(0.09, 0.2, 0.42);
const RULE = rgb(0.8, 0.83, 0.88);

interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

/** Draws wrapped text at the page's position and moves the position below it. */
function drawLines(
  page: PDFPage,
  text: string,
  font: PDFFont,
  size = BODY_SIZE,
): void {
  const lines = breakTextIntoLines(text, [" "], CONTENT_WIDTH, (word) =>
    font.widthOfTextAtSize(word, size),
  );
  for (const line of lines) {
    page.drawText(line, { font, size });
    page.moveDown(size * LINE_SPACING);
  }
}

function drawRow(page: PDFPage, row: [string, string], fonts: Fonts): void {
  const [label, value] = row;
  const valueWidth = fonts.bold.widthOfTextAtSize(value, BODY_SIZE);
  page.drawText(label, { font: fonts.regular, size: BODY_SIZE });
  page.drawText(value, {
    x: PAGE_WIDTH - MARGIN - valueWidth,
    font: fonts.bold,
    size: BODY_SIZE,
  });
  page.moveDown(9);
  page.drawRectangle({ width: CONTENT_WIDTH, height: 0.5, color: RULE });
  page.moveDown(19);
}

function drawBlock(page: PDFPage, block: Block, fonts: Fonts): void {
  if (typeof block === "string") {
    drawLines(page, block, fonts.regular);
  } else if ("heading" in block) {
    page.moveDown(6);
    drawLines(page, block.heading, fonts.bold, 15);
  } else if ("items" in block) {
    for (const item of block.items) {
      drawLines(page, `• ${item}`, fonts.regular);
      page.moveDown(BLOCK_GAP);
    }
  } else {
    block.rows.forEach((row) => drawRow(page, row, fonts));
  }
  page.moveDown(BLOCK_GAP);
}

/** Renders one A4 page per entry of `pages`, the first with a letterhead. */
export async function renderPdf(
  senderName: string,
  pages: Block[][],
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
  };

  for (const [pageIndex, blocks] of pages.entries()) {
    const page = document.addPage(PageSizes.A4);
    page.moveTo(0, PAGE_HEIGHT - 14);
    page.drawRectangle({ width: PAGE_WIDTH, height: 14, color: ACCENT });
    page.moveTo(MARGIN, PAGE_HEIGHT - 84);
    if (pageIndex === 0) {
      drawLines(page, senderName, fonts.bold, 22);
      page.moveDown(28);
    }
    blocks.forEach((block) => drawBlock(page, block, fonts));
  }
  return document.save();
}
