import { readFileSync } from "node:fs";
import path from "node:path";

import { chromium } from "@playwright/test";

import { lightColors } from "../../apps/app/lib/theme/colors";
import { findChromium } from "../../e2e/support/findChromium";
import { runScript } from "../scripts/runScript";
import { APP_DIRECTORY } from "./expoCli";

const ASSET_DIRECTORY = path.join(APP_DIRECTORY, "assets");

const MARK = readFileSync(path.join(ASSET_DIRECTORY, "mark.svg"), "utf8");
const ENVELOPE = MARK.replace(/<circle[^>]*\/>/, "");

/** Android tints these icons, so the mark's white lines become transparent. */
const SILHOUETTE = ENVELOPE.replace(
  /(<svg[^>]*>)(.*)(<\/svg>)/s,
  (_match, openTag: string, shapes: string, closeTag: string) => {
    const maskShapes = shapes
      .replaceAll('stroke="#FFFFFF"', 'stroke="black"')
      .replaceAll(/fill="#\w+"|stroke-opacity="[^"]*"/g, "")
      .replaceAll(/stroke-width="\d"/g, 'stroke-width="5"');
    return `${openTag}<mask id="shape" fill="white">${maskShapes}</mask><rect width="100%" height="100%" fill="white" mask="url(#shape)"/>${closeTag}`;
  },
);

/** `scale` is the drawing's width as a fraction of the image's. */
const ICONS = [
  {
    name: "icon",
    svg: ENVELOPE,
    size: 1024,
    scale: 1.05,
    background: lightColors.primaryTint,
  },
  // Launchers crop adaptive icons to a circle of 61% of the width.
  { name: "adaptive-icon", svg: ENVELOPE, size: 1024, scale: 0.7 },
  { name: "monochrome-icon", svg: SILHOUETTE, size: 1024, scale: 0.7 },
  { name: "notification-icon", svg: SILHOUETTE, size: 96, scale: 1.35 },
  { name: "splash-icon", svg: MARK, size: 1024, scale: 1.15 },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { name, svg, size, scale, background = "transparent" } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>
      body { background: ${background}; overflow: hidden }
      svg { position: fixed; top: 50%; left: 50%; translate: -50% -50%; width: ${scale * 100}vw }
    </style>${svg}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

runScript(renderIcons);
