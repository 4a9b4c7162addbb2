import type { MessageHeader } from "../api/generated/schema";
import type { IconName } from "../components";

export const ACTION_ICONS = {
  flag: "flag-outline",
  unflag: "flag",
  move: "folder-outline",
  trash: "trash-outline",
  restore: "arrow-undo-outline",
  purge: "trash-outline",
} satisfies Record<string, IconName>;

export type MessageAction = keyof typeof ACTION_ICONS;

/** The actions for `headers`. The first two are also a row's swipe actions. */
export function getAvailableActions(
  headers: readonly MessageHeader[],
  canWrite: boolean,
): MessageAction[] {
  const flagAction = headers.every(({ flagged }) => flagged)
    ? "unflag"
    : "flag";
  if (!canWrite) return [flagAction];
  return headers.every(({ trashedAt }) => trashedAt)
    ? [flagAction, "restore", "move", "purge"]
    : [flagAction, "move", "trash"];
}
