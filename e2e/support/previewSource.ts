import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "../../dev/backend/settings";
import type { PreviewSource } from "../../dev/preview-proxy/startPreviewProxy";

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");

/** Exports the preview, unless a variable selects an existing build. */
export async function preparePreviewSource(): Promise<PreviewSource> {
  if (process.env.E2E_METRO_URL) {
    return { type: "metro", url: process.env.E2E_METRO_URL };
  }
  if (!process.env.E2E_REUSE_EXPORT) {
    await promisify(execFile)(
      "npx",
      ["expo", "export", "--platform", "web", "--no-minify"],
      { cwd: PREVIEW_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
    );
  }
  return { type: "export", directory: EXPORT_DIRECTORY };
}
