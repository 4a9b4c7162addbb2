import { type BrowserContext, test as baseTest } from "@playwright/test";

import { createPerson, type Person } from "./people";
import { recordSensitiveRequestValues } from "./sensitiveValues";
import { getServiceUrl } from "./settings";

export { expect } from "@playwright/test";

interface Fixtures {
  /** An adult with an eID and no post, who has not signed in. */
  person: Person;
}

/** Keeps Metro from reloading the page when a source file changes. */
async function disableHotReload(context: BrowserContext): Promise<void> {
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});
}

// Playwright requires a destructuring pattern as a fixture's first parameter.
/* eslint-disable no-empty-pattern */
export const test = baseTest.extend<Fixtures>({
  baseURL: ({}, provide) => provide(getServiceUrl("preview")),
  context: async ({ context }, provide) => {
    if (process.env.E2E_METRO_URL) await disableHotReload(context);
    context.on("request", recordSensitiveRequestValues);
    await provide(context);
  },
  person: async ({}, provide) => provide(await createPerson()),
});
