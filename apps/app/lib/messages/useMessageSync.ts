import { createScopedHook } from "../session/createScopedHook";
import { createMessageSync } from "./messageSync";

export const useMessageSync = createScopedHook(createMessageSync);
