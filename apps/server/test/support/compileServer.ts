import { cp, mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";

import { build } from "esbuild";

/** Compiles the server for spawnServer. Under tsx each start takes three times as long. */
export default async function compileServer(project) {
  const sourceDirectory = join(project.config.root, "src");
  // Inside the package, so that the output resolves its dependencies.
  const cacheDirectory = join(project.config.root, ".cache");
  await mkdir(cacheDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(join(cacheDirectory, "server-"));

  await cp(sourceDirectory, outputDirectory, {
    recursive: true,
    filter: (path) => !path.endsWith(".ts"),
  });
  await build({
    absWorkingDir: sourceDirectory,
    entryPoints: ["**/*.ts"],
    outdir: outputDirectory,
    target: "node20",
  });
  project.provide("serverEntryPath", join(outputDirectory, "main.js"));
  return () => rm(outputDirectory, { recursive: true });
}
