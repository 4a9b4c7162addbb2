import { createContext, use } from "react";

/** `supportCode` is the code of the error that the user needs help with. */
type OpenSupport = (supportCode?: string) => void;

export const SupportContext = createContext<OpenSupport | null>(null);

export function useOpenSupport(): OpenSupport {
  const openSupport = use(SupportContext);
  if (!openSupport) {
    throw new Error("useOpenSupport requires an AppOverlays ancestor.");
  }
  return openSupport;
}
