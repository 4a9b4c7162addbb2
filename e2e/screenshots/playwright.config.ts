import { defineConfig } from "@playwright/test";

import e2eConfig from "../../playwright.config";

export default defineConfig({
  ...e2eConfig,
  testDir: "groups",
  testMatch: "*.ts",
  outputDir: "../.cache/screenshot-failures",
  globalSetup: "./support/globalSetup.ts",
  globalTeardown: "./support/contactSheets.ts",
  timeout: 600_000,
  use: {
    ...e2eConfig.use,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
  },
  projects: [{ name: "english" }, { name: "danish", use: { locale: "da-DK" } }],
});
