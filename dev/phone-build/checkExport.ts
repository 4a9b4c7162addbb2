import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runScript } from "../scripts/runScript";
import {
  APP_DIRECTORY,
  runProductionExpo,
  withTemporaryDirectory,
} from "./expoCli";

const PLATFORMS = ["ios", "android"] as const;
const BYTES_PER_MB = 1024 * 1024;
const MAX_BYTECODE_MB = 7;
const USED_FONTS = [
  "Inter_400Regular",
  "Inter_500Medium",
  "Inter_600SemiBold",
  "Ionicons",
  "SourceSerif4_600SemiBold",
];

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<
    Platform,
    { bundle: string; assets: { path: string; ext: string }[] }
  >;
}

/** Keyed by the asset's hash, which is its file name in the export. */
type AssetMap = Record<string, { name: string }>;

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkPlatform(outputDirectory: string, platform: Platform): void {
  const metadata = readJson<ExportMetadata>(
    path.join(outputDirectory, "metadata.json"),
  );
  const { bundle, assets } = metadata.fileMetadata[platform];
  const bundlePath = path.join(outputDirectory, bundle);

  const sizeMb = statSync(bundlePath).size / BYTES_PER_MB;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode`);
  assert.ok(
    sizeMb <= MAX_BYTECODE_MB,
    `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB.`,
  );

  // Source paths start at the repository root.
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert.ok(
    sources.includes("/apps/app/index.ts"),
    "The source map lacks /apps/app/index.ts.",
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );

  const assetMap = readJson<AssetMap>(
    path.join(outputDirectory, "assetmap.json"),
  );
  const fontNames = assets
    .filter(({ ext }) => ext === "ttf" || ext === "otf")
    .map((asset) => assetMap[path.basename(asset.path)]?.name);
  assert.deepEqual(fontNames.sort(), USED_FONTS);
}

function checkExport(outputDirectory: string): void {
  runProductionExpo(APP_DIRECTORY, [
    "export",
    "--source-maps",
    "--dump-assetmap",
    "--output-dir",
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) checkPlatform(outputDirectory, platform);
}

runScript(async () => withTemporaryDirectory(checkExport));
