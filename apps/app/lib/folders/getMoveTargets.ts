import type { Folder, MessageHeader } from "../api/generated/schema";

/** Trash is left out, because Delete leads there. */
export function getMoveTargets(
  folders: Folder[],
  messages: MessageHeader[],
): Folder[] {
  return folders.filter(({ id, kind }) => {
    if (kind === "trash" || messages.every(({ folderId }) => folderId === id)) {
      return false;
    }
    if (kind === "sent") {
      return messages.every(({ direction }) => direction === "out");
    }
    if (kind === "inbox") {
      return messages.some(({ direction }) => direction === "in");
    }
    return true;
  });
}
