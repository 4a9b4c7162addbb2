import {
  type ChildProcess,
  spawn,
  type StdioOptions,
} from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import {
  type BackendSettings,
  getServerEnvironment,
  ROOT_DIRECTORY,
} from "./settings";

export const SERVER_ENTRY = "apps/server/src/main.ts";
export const CLI_ENTRY = "apps/server/src/cli.ts";
export const SEED_ENTRY = "dev/seed/main.ts";

/** Starts a TypeScript entry point with the server's environment. */
export function spawnEntry(
  settings: BackendSettings,
  [entry, ...entryArguments]: [string, ...string[]],
  stdio: StdioOptions = "inherit",
): ChildProcess {
  return spawn(
    process.execPath,
    ["--import", "tsx", path.join(ROOT_DIRECTORY, entry), ...entryArguments],
    { cwd: ROOT_DIRECTORY, env: getServerEnvironment(settings), stdio },
  );
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode, signal] = await once(child, "exit");
  if (exitCode !== 0) {
    throw new Error(
      `"${child.spawnargs.join(" ")}" exited with ${signal ?? `code ${exitCode}`}.`,
    );
  }
}
