import type { Page } from "@playwright/test";

export interface Picture {
  content: Buffer;
  caption?: string;
}

interface MontageLayout {
  columnCount: number;
  pictureWidth: number;
  cornerRadius: number;
}

/** Renders `pictures` as a grid in the blank `page` and saves it as a PNG. */
export async function writeMontage(
  page: Page,
  outputPath: string,
  pictures: Picture[],
  { columnCount, pictureWidth, cornerRadius }: MontageLayout,
): Promise<void> {
  const figures = pictures.map(
    ({ content, caption = "" }) => `<div>
      <p>${caption}</p>
      <img src="data:image/png;base64,${content.toString("base64")}">
    </div>`,
  );
  await page.setContent(`<style>
      body { margin: 0; }
      main {
        display: inline-grid; gap: 24px; padding: 24px; background: #cfd5e4;
        grid-template-columns: repeat(${columnCount}, ${pictureWidth}px);
      }
      p { margin: 0 0 6px; font: 600 18px sans-serif; color: #121a30; }
      p:empty { display: none; }
      img { display: block; width: 100%; border-radius: ${cornerRadius}px; }
    </style>
    <main>${figures.join("")}</main>`);
  await page.locator("main").screenshot({ path: outputPath });
}
