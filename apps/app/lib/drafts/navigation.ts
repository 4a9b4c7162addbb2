import { router } from "expo-router";

import type { ComposeParams } from "./findDraft";

export const SENT_FOLDER_ROUTE = "/folders/sent";

/**
 * Opens the one Compose screen. After a double tap, a second form beneath it
 * would hold the old text and write it back to the draft.
 */
export function showCompose(params: ComposeParams): void {
  router.push({ pathname: "/compose", params }, { dangerouslySingular: true });
}
