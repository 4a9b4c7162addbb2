import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import {
  BLOCKED_PERMISSIONS,
  USED_PERMISSIONS,
} from "../../apps/app/config/androidPermissions";
import danish from "../../apps/app/config/locales/da.json";
import english from "../../apps/app/config/locales/en.json";
import { dependencies } from "../../apps/app/package.json";
import { ROOT_DIRECTORY } from "../backend/settings";
import { runScript } from "../scripts/runScript";
import {
  APP_DIRECTORY,
  runProductionExpo,
  withTemporaryDirectory,
} from "./expoCli";

const PROJECT_ENTRIES = [
  "app.config.ts",
  "assets",
  "config",
  "lib/theme/colors.ts",
  "package.json",
];
const LOCALES = { da: danish, en: english };
const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";
const LIBRARY_MANIFEST_PATH = "android/src/main/AndroidManifest.xml";
/** expo-dev-client adds this key, and a build phase that strips it in Release. */
const DEBUG_ONLY_USAGE_KEY = "NSLocalNetworkUsageDescription";

function findMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1] ?? "");
}

function assertContains(filePath: string, pattern: RegExp): void {
  assert.ok(
    pattern.test(readFileSync(filePath, "utf8")),
    `${filePath} does not match ${pattern}.`,
  );
}

function assertContainsTexts(
  filePath: string,
  textsByKey: Record<string, string>,
): void {
  const content = readFileSync(filePath, "utf8");
  for (const [key, text] of Object.entries(textsByKey)) {
    assert.ok(content.includes(text), `${filePath} lacks the text of ${key}.`);
  }
}

/** Gradle merges the libraries' manifests into the app's. */
function readMergedPermissions(projectDirectory: string): string[] {
  const manifests = Object.keys(dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, "node_modules", name, LIBRARY_MANIFEST_PATH),
    )
    .filter(existsSync)
    .concat(path.join(projectDirectory, MANIFEST_PATH))
    .map((filePath) => readFileSync(filePath, "utf8"))
    .join("\n");
  const declared = findMatches(
    manifests,
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  const removed = findMatches(
    manifests,
    /<uses-permission[^>]*android:name="([^"]+)"[^>]*tools:node="remove"/g,
  );
  assert.deepEqual(removed.sort(), BLOCKED_PERMISSIONS);
  return [...new Set(declared)].filter((name) => !removed.includes(name));
}

function checkAndroid(projectDirectory: string): void {
  assert.deepEqual(
    readMergedPermissions(projectDirectory).sort(),
    USED_PERMISSIONS,
  );

  const manifestPath = path.join(projectDirectory, MANIFEST_PATH);
  assertContains(manifestPath, /android:allowBackup="false"/);
  assertContains(manifestPath, /android:usesCleartextTraffic="false"/);
  assertContains(manifestPath, /android:screenOrientation="unspecified"/);
  assertContains(manifestPath, /android:scheme="kuvert"/);
  assertContains(manifestPath, /@drawable\/notification_icon/);
  assertContains(
    path.join(
      projectDirectory,
      "android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml",
    ),
    /<monochrome /,
  );
  assertContains(
    path.join(
      projectDirectory,
      "android/app/src/main/java/dk/kuvert/app/MainActivity.kt",
    ),
    /setRecentsScreenshotEnabled\(false\)/,
  );
}

function checkIos(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, "ios/Kuvert");
  const infoPath = path.join(targetDirectory, "Info.plist");
  const usageKeys = findMatches(
    readFileSync(infoPath, "utf8"),
    /<key>(NS\w+UsageDescription)<\/key>/g,
  );
  const releaseKeys = usageKeys.filter((key) => key !== DEBUG_ONLY_USAGE_KEY);
  assert.deepEqual(releaseKeys.sort(), Object.keys(english.ios));
  assert.deepEqual(Object.keys(danish.ios), Object.keys(english.ios));

  assertContainsTexts(infoPath, english.ios);
  for (const [language, { ios }] of Object.entries(LOCALES)) {
    assertContainsTexts(
      path.join(
        targetDirectory,
        `Supporting/${language}.lproj/InfoPlist.strings`,
      ),
      ios,
    );
  }
  assertContains(infoPath, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assertContains(infoPath, /NSAllowsLocalNetworking<\/key>\s*<false/);
  assertContains(infoPath, /UIRequiresFullScreen<\/key>\s*<false/);
  assertContains(infoPath, /<key>UIApplicationSceneManifest<\/key>/);

  const appDelegatePath = path.join(targetDirectory, "AppDelegate.swift");
  assertContains(appDelegatePath, /isExcludedFromBackup = true/);
  // Firebase's plugin only warns if scene support has removed its anchor.
  assertContains(appDelegatePath, /FirebaseApp\.configure\(\)/);
  assertContains(
    `${targetDirectory}.xcodeproj/project.pbxproj`,
    /TARGETED_DEVICE_FAMILY = "1,2"/,
  );
}

function checkPrebuild(projectDirectory: string): void {
  for (const entry of PROJECT_ENTRIES) {
    cpSync(
      path.join(APP_DIRECTORY, entry),
      path.join(projectDirectory, entry),
      { recursive: true },
    );
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runProductionExpo(projectDirectory, ["prebuild", "--no-install"]);
  checkAndroid(projectDirectory);
  checkIos(projectDirectory);
  console.log("The Android and iOS projects passed all checks.");
}

runScript(async () => withTemporaryDirectory(checkPrebuild));
