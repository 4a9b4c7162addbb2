import type {
  FieldError,
  RecipientType,
  Submission,
} from "../api/generated/schema";
import type { AppErrorCode } from "../errors/AppError";

/** The form's values, exactly as typed. */
export interface DraftContent {
  recipientType: RecipientType;
  /** An authority's id, or a national ID or business number as typed. */
  recipient: string;
  /** The authority's name. Empty for a person or a business. */
  recipientName: string;
  topic: string | null;
  subject: string;
  body: string;
}

export interface DraftOriginal {
  kind: "reply" | "forward";
  messageId: string;
}

export interface DraftAttachment {
  id: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Null for a file that was added on another device. */
  path: string | null;
  uploadId: string | null;
}

export interface SendFailure {
  code: AppErrorCode;
  fieldErrors: FieldError[];
}

export interface Draft {
  /** The key on this device. It never changes. */
  id: string;
  /** The server's id and idempotency key. See `detachFromServer`. */
  messageId: string;
  mailboxId: string;
  original: DraftOriginal | null;
  content: DraftContent;
  attachments: DraftAttachment[];
  /** "sent" and "discarded" are final, and hide stale rows of the server. */
  status: "draft" | "sending" | "failed" | "sent" | "discarded";
  failure: SendFailure | null;
  /** When the version that this draft was edited from was sent. */
  earlierVersionSentAt: string | null;
  updatedAt: number;
  /** The server has every edit when this equals `savedEditCount`. */
  editCount: number;
  savedEditCount: number;
  revision: number | null;
  /** A save whose response has not arrived, so `revision` may be stale. */
  unconfirmedSave: Submission | null;
  /** A send may have arrived, so `messageId` must stay until the server says. */
  hasUnconfirmedSend: boolean;
}

export function isClosed({ status }: Draft): boolean {
  return status === "sent" || status === "discarded";
}

export function mayExistOnServer(draft: Draft): boolean {
  return draft.revision !== null || draft.unconfirmedSave !== null;
}

/** Opened, but not edited yet. */
export function isPristine(draft: Draft): boolean {
  return draft.editCount === 0 && draft.revision === null;
}

export function isUnsent(draft: Draft): boolean {
  return !isClosed(draft) && !isPristine(draft);
}

export function hasUnsavedEdits(draft: Draft): boolean {
  return draft.editCount !== draft.savedEditCount;
}

export function getPendingAttachments(draft: Draft): DraftAttachment[] {
  return draft.attachments.filter(({ uploadId }) => uploadId === null);
}

/** Some of the text or files would be lost with this device's data. */
export function isDeviceOnly(draft: Draft): boolean {
  return (
    isUnsent(draft) &&
    (hasUnsavedEdits(draft) || getPendingAttachments(draft).length > 0)
  );
}

/** Makes it a draft that the server does not have yet, under `messageId`. */
export function detachFromServer(draft: Draft, messageId: string): Draft {
  return {
    ...draft,
    messageId,
    status: "draft",
    failure: null,
    editCount: draft.editCount + 1,
    revision: null,
    unconfirmedSave: null,
    hasUnconfirmedSend: false,
  };
}
