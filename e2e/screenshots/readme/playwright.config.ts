import { defineConfig } from "@playwright/test";

import catalogueConfig from "../playwright.config";

// A run of its own, because the catalogue opens letters and adds devices.
export default defineConfig({
  ...catalogueConfig,
  testDir: ".",
  testMatch: "images.ts",
  outputDir: "../../.cache/readme-failures",
  globalSetup: "../support/globalSetup.ts",
  globalTeardown: [],
  projects: [{ name: "readme", use: { deviceScaleFactor: 2 } }],
});
