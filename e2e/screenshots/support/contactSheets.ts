import { existsSync } from "node:fs";
import { readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";

import { chromium, type Page } from "@playwright/test";

import { findChromium } from "../../support/findChromium";
import { type Picture, writeMontage } from "./montage";
import { OUTPUT_DIRECTORY, type Variant, VARIANTS } from "./variants";

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, "sheets");
const PORTRAIT_GRID = { columnCount: 5, rowCount: 2, pictureWidth: 390 };
const LANDSCAPE_GRID = { columnCount: 3, rowCount: 4, pictureWidth: 640 };

async function readPictures(directory: string): Promise<Picture[]> {
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  return Promise.all(
    fileNames.sort().map(async (fileName) => ({
      content: await readFile(path.join(directory, fileName)),
      caption: path.parse(fileName).name.replace(/\.\d+\./, ": "),
    })),
  );
}

async function writeVariantSheets(page: Page, variant: Variant): Promise<void> {
  const { name, viewport } = variant;
  const grid =
    viewport.width > viewport.height ? LANDSCAPE_GRID : PORTRAIT_GRID;
  const pictures = await readPictures(path.join(OUTPUT_DIRECTORY, name));
  for (let sheetNumber = 1; pictures.length > 0; sheetNumber += 1) {
    await writeMontage(
      page,
      path.join(SHEET_DIRECTORY, `${name}-${sheetNumber}.png`),
      pictures.splice(0, grid.columnCount * grid.rowCount),
      { ...grid, cornerRadius: 8 },
    );
  }
}

/** Covers all saved pictures, including those of earlier filtered runs. */
export default async function writeContactSheets(): Promise<void> {
  await rm(SHEET_DIRECTORY, { recursive: true, force: true });
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const variant of VARIANTS) await writeVariantSheets(page, variant);
  await browser.close();
  console.log(`Contact sheets: ${SHEET_DIRECTORY}`);
}
