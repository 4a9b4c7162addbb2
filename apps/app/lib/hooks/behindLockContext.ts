import { createContext } from "react";

/** True for the screens that stay mounted while the Unlock screen hides them. */
export const IsBehindLockContext = createContext(false);
