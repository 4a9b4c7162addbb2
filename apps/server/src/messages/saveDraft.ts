import { randomUUID } from "node:crypto";

import type { Sector } from "../api/commonSchemas.js";
import { encryptNationalId } from "../auth/nationalIds.js";
import type { Config } from "../config.js";
import type { Database } from "../db/database.js";
import type { RecipientType } from "../db/generated/schema.js";
import { findEnabledAuthority } from "../db/repositories/authorities.js";
import {
  deleteDraftRows,
  insertMessage,
  updateDraftId,
} from "../db/repositories/messageRows.js";
import { createOutgoingRows, type OutgoingMessage } from "./outgoingMessage.js";

interface DraftRecipient {
  type: RecipientType;
  identifier: string;
  displayName?: string;
  sector?: Sector | null;
}

/** A draft's recipient may be incomplete, so nothing is refused here. */
async function describeRecipient(
  db: Database,
  config: Config,
  { submission, original }: OutgoingMessage,
): Promise<DraftRecipient | null> {
  if (submission.replyToId && original?.authorityId) {
    return {
      type: "authority",
      identifier: original.authorityId,
      displayName: original.senderName,
      sector: original.sector,
    };
  }
  if (!submission.recipient) return null;

  const { type, identifier } = submission.recipient;
  if (type === "person") {
    return { type, identifier: encryptNationalId(config, identifier) };
  }
  if (type === "business") return { type, identifier, displayName: identifier };
  const authority = await findEnabledAuthority(db, identifier);
  return {
    type,
    identifier,
    displayName: authority?.name,
    sector: authority?.sector,
  };
}

/** Frees the id. A stored version that the author has not seen lives on under a new id. */
export async function releaseDraftId(
  transaction: Database,
  message: OutgoingMessage,
): Promise<void> {
  const { submission, storedDraft, author } = message;
  if (!storedDraft) return;

  const isStale =
    storedDraft.revision !== submission.revision &&
    storedDraft.contentHash !== message.contentHash;
  // A send supersedes its own device's saves, whose responses may have been lost.
  const isSuperseded =
    submission.submitMode === "send" &&
    storedDraft.savedByDeviceId === author.deviceId;
  if (isStale && !isSuperseded) {
    await updateDraftId(transaction, storedDraft.id, randomUUID());
  } else await deleteDraftRows(transaction, storedDraft.id);
}

export async function saveDraft(
  transaction: Database,
  config: Config,
  message: OutgoingMessage,
): Promise<void> {
  const { submission, storedDraft, original, contentHash } = message;
  if (storedDraft?.contentHash === contentHash) return;

  const recipient = await describeRecipient(transaction, config, message);
  const { header, details, attachments } = createOutgoingRows(message);
  await releaseDraftId(transaction, message);
  await insertMessage(transaction, {
    header: {
      ...header,
      isDraft: true,
      recipientName: recipient?.displayName ?? "",
      sector: recipient?.sector,
    },
    details: {
      ...details,
      recipientType: recipient?.type,
      recipientIdentifier: recipient?.identifier,
      topic: submission.replyToId ? original?.topic : submission.topic,
      revision: (storedDraft?.revision ?? 0) + 1,
      savedByDeviceId: message.author.deviceId,
      contentHash,
    },
    attachments,
  });
}
