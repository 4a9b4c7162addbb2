import { createScopedHook } from "../mailboxes/createScopedHook";
import { createMessageSync } from "./messageSync";

export const useMessageSync = createScopedHook(createMessageSync);
