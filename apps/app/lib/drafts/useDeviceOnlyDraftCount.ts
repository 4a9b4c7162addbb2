import { isDeviceOnly } from "./draft";
import { useDraftState } from "./useDraftManager";

/** How many drafts would lose text or files in a sign-out. */
export function useDeviceOnlyDraftCount(): number {
  return useDraftState(
    ({ drafts }) => Object.values(drafts).filter(isDeviceOnly).length,
  );
}
