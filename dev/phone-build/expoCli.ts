import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { ROOT_DIRECTORY } from "../backend/settings";

export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/app");

/** Enough for the config plugins, which copy these files. */
const PLACEHOLDER_FIREBASE_FILES = {
  "GoogleService-Info.plist":
    '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>',
  "google-services.json": "{}",
};

export function withTemporaryDirectory(
  task: (directory: string) => void,
): void {
  const directory = mkdtempSync(path.join(tmpdir(), "kuvert-"));
  try {
    task(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

/** Runs the Expo CLI offline for the production variant, with placeholder settings. */
export function runProductionExpo(
  projectDirectory: string,
  commandArguments: string[],
): void {
  withTemporaryDirectory((firebaseDirectory) => {
    for (const [name, content] of Object.entries(PLACEHOLDER_FIREBASE_FILES)) {
      writeFileSync(path.join(firebaseDirectory, name), content);
    }
    execFileSync(
      process.execPath,
      [require.resolve("expo/bin/cli"), ...commandArguments],
      {
        cwd: projectDirectory,
        stdio: "inherit",
        env: {
          ...process.env,
          CI: "1",
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
          APP_VARIANT: "production",
          API_URL: "https://api.kuvert.example",
          FIREBASE_DIRECTORY: firebaseDirectory,
        },
      },
    );
  });
}
