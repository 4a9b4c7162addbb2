import type { Folder, MessageHeader } from "../api/generated/schema";

/** One user action, which is one request. `headers` is the state before it. */
export type MessageChange = { mailboxId: string; headers: MessageHeader[] } & (
  | { kind: "open"; changedAt: string }
  | { kind: "flag"; flagged: boolean }
  | { kind: "move"; folder: Folder; changedAt: string }
  | { kind: "purge" }
);

type MessagePatch = Partial<
  Pick<
    MessageHeader,
    "openedAt" | "flagged" | "folderId" | "trashedAt" | "restoreFolderId"
  >
>;

/** What a change does to one message. `header` is the state before it. */
export interface MessageEdit {
  kind: MessageChange["kind"];
  header: MessageHeader;
  patch: MessagePatch;
  /** True if the message leaves every list. */
  isRemoval: boolean;
}

function createPatch(
  change: MessageChange,
  header: MessageHeader,
): MessagePatch {
  switch (change.kind) {
    case "open":
      return { openedAt: header.openedAt ?? change.changedAt };
    case "flag":
      return { flagged: change.flagged };
    case "move": {
      const isTrashed = change.folder.kind === "trash";
      return {
        folderId: change.folder.id,
        trashedAt: isTrashed ? change.changedAt : null,
        restoreFolderId: isTrashed ? header.folderId : null,
      };
    }
    case "purge":
      return {};
  }
}

export function createEdits(change: MessageChange): MessageEdit[] {
  return change.headers.map((header) => ({
    kind: change.kind,
    header,
    patch: createPatch(change, header),
    isRemoval: change.kind === "purge",
  }));
}

/** Restores only the fields that `edit` changed. */
export function invertEdit({ kind, header, patch }: MessageEdit): MessageEdit {
  const previousEntries = Object.entries(header).filter(
    ([field]) => field in patch,
  );
  return {
    kind,
    header: { ...header, ...patch },
    patch: Object.fromEntries(previousEntries),
    isRemoval: false,
  };
}

export function isUnread(header: MessageHeader): boolean {
  return header.direction === "in" && header.openedAt === null;
}
