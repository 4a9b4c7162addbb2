import { parseArgs } from "node:util";

import { loadConfig } from "../../apps/server/src/config";
import { createContext } from "../../apps/server/src/context";
import { runScript } from "../scripts/runScript";
import { seedAuthorities } from "./seedAuthorities";
import { seedMailboxes } from "./seedMailboxes";

runScript(async () => {
  const { values: options } = parseArgs({
    options: { "authorities-only": { type: "boolean" } },
  });
  const context = createContext(loadConfig(process.env));
  await seedAuthorities(context);
  if (!options["authorities-only"]) await seedMailboxes(context);
  await context.pool.end();
});
