import { CLI_ENTRY, spawnEntry } from "../backend/processes";
import { DEV_SETTINGS } from "../backend/settings";

spawnEntry(DEV_SETTINGS, [CLI_ENTRY, ...process.argv.slice(2)]).on(
  "exit",
  (exitCode) => {
    process.exitCode = exitCode ?? 1;
  },
);
