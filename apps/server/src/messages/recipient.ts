import type { Sector } from "../api/commonSchemas.js";
import type { Submission } from "../api/messages/requestSchemas.js";
import { hashNationalId, maskNationalId } from "../auth/nationalIds.js";
import type { Config } from "../config.js";
import type { Database } from "../db/database.js";
import { findEnabledAuthority } from "../db/repositories/authorities.js";
import {
  findMailboxByOwnerKey,
  type MailboxRow,
} from "../db/repositories/mailboxes.js";
import type { MessageRow } from "../db/repositories/messageRows.js";
import { createFieldError } from "../errors/ApiError.js";
import {
  normalizeBusinessNumber,
  normalizeNationalId,
} from "../text/identifiers.js";

interface AuthorityRecipient {
  type: "authority";
  identifier: string;
  displayName: string;
  sector: Sector;
  topic: string | null;
}

/** Shown to the forwarder by its number only, so that no name can be looked up. */
export interface MailboxRecipient {
  type: "person" | "business";
  identifier: string;
  displayName: string;
  sector: null;
  topic: null;
  mailbox: MailboxRow;
}

export type Recipient = AuthorityRecipient | MailboxRecipient;

/** A reply is allowed even when the authority accepts no new messages. */
async function resolveReplyRecipient(
  db: Database,
  original: MessageRow,
): Promise<AuthorityRecipient> {
  const authority =
    original.authorityId &&
    (await findEnabledAuthority(db, original.authorityId));
  if (!authority) {
    throw createFieldError(
      "recipient",
      "recipient_accepts_no_messages",
      "the authority has left the directory",
    );
  }
  return {
    type: "authority",
    identifier: authority.id,
    displayName: authority.name,
    sector: authority.sector,
    topic: original.topic,
  };
}

function resolveTopic(
  topics: string[],
  topic: Submission["topic"],
): string | null {
  if (topics.length <= 1) return topics[0] ?? null;
  if (topic && topics.includes(topic)) return topic;
  throw createFieldError(
    "topic",
    topic ? "invalid" : "required",
    "must be one of the authority's topics",
  );
}

async function resolveAuthority(
  db: Database,
  authorityId: string,
  topic: Submission["topic"],
): Promise<AuthorityRecipient> {
  const authority = await findEnabledAuthority(db, authorityId);
  if (!authority) {
    throw createFieldError(
      "recipient",
      "unknown_recipient",
      "is not in the authority directory",
    );
  }
  if (!authority.acceptsMessages) {
    throw createFieldError(
      "recipient",
      "recipient_accepts_no_messages",
      "has acceptsMessages: false",
    );
  }
  return {
    type: "authority",
    identifier: authority.id,
    displayName: authority.name,
    sector: authority.sector,
    topic: resolveTopic(authority.topics, topic),
  };
}

async function resolveMailbox(
  db: Database,
  config: Config,
  type: MailboxRecipient["type"],
  typedNumber: string,
): Promise<MailboxRecipient> {
  const isPerson = type === "person";
  const digits = isPerson
    ? normalizeNationalId(typedNumber)
    : normalizeBusinessNumber(typedNumber);
  if (!digits) {
    throw createFieldError(
      "recipient",
      "invalid",
      `identifier must have ${isPerson ? 10 : 8} digits`,
    );
  }

  const mailbox = await findMailboxByOwnerKey(
    db,
    isPerson ? hashNationalId(config, digits) : digits,
  );
  if (!mailbox) {
    throw createFieldError("recipient", "unknown_recipient", "has no mailbox");
  }
  const identifier = isPerson ? maskNationalId(digits) : digits;
  return {
    type,
    identifier,
    displayName: identifier,
    sector: null,
    topic: null,
    mailbox,
  };
}

/** Decides where a message goes, or throws the field error that says why it cannot. */
export async function resolveRecipient(
  db: Database,
  config: Config,
  submission: Submission,
  original: MessageRow | null,
): Promise<Recipient> {
  if (original && submission.replyToId) {
    return resolveReplyRecipient(db, original);
  }

  const { recipient } = submission;
  if (!recipient?.identifier) {
    throw createFieldError("recipient", "required", "is required");
  }
  if (recipient.type === "authority") {
    return resolveAuthority(db, recipient.identifier, submission.topic);
  }

  // A mailbox holds only what authorities wrote.
  if (original?.direction !== "in" || submission.attachmentIds.length > 0) {
    throw createFieldError(
      "recipient",
      "recipient_must_be_authority",
      "only a received message, without added files, can go to a person or business",
    );
  }
  return resolveMailbox(db, config, recipient.type, recipient.identifier);
}
