import { z } from "zod";

import { LIMITS } from "../api/generated/limits";
import type { Authority, FieldError } from "../api/generated/schema";
import { countCharacters, normalizeLine } from "../text/characters";
import { normalizeRecipient } from "./createSubmission";
import type { DraftContent } from "./draft";

export type ComposeKind = "new" | "reply" | "forward";

export interface ComposeRules {
  kind: ComposeKind;
  authorities: Authority[];
  /** The message has added files, or forwards a sent message. */
  isAuthorityRequired: boolean;
}

export function countSubjectCharacters(subject: string): number {
  return countCharacters(normalizeLine(subject));
}

/** The same codes as the server's field errors, so both share their texts. */
type ErrorCode = FieldError["code"] | null;

function checkLength(
  characterCount: number,
  minimum: number,
  maximum: number,
): ErrorCode {
  if (characterCount < minimum) return "required";
  return characterCount > maximum ? "too_long" : null;
}

function checkRecipient(
  content: DraftContent,
  rules: ComposeRules,
  authority: Authority | undefined,
): ErrorCode {
  if (rules.isAuthorityRequired && content.recipientType !== "authority") {
    return "recipient_must_be_authority";
  }
  if (content.recipient.trim() === "") return "required";
  if (normalizeRecipient(content) === null) return "invalid";
  return authority?.acceptsMessages === false
    ? "recipient_accepts_no_messages"
    : null;
}

function checkTopic(
  { topic }: DraftContent,
  authority: Authority | undefined,
): ErrorCode {
  if (!authority || authority.topics.length <= 1) return null;
  return topic !== null && authority.topics.includes(topic) ? null : "required";
}

function checkContent(
  content: DraftContent,
  rules: ComposeRules,
): Record<string, ErrorCode> {
  // A reply goes to the original's sender, whatever the directory says.
  const authority =
    rules.kind !== "reply" && content.recipientType === "authority"
      ? rules.authorities.find(({ id }) => id === content.recipient)
      : undefined;
  const bodyMinimum = rules.kind === "forward" ? 0 : 1;
  return {
    recipient: checkRecipient(content, rules, authority),
    topic: checkTopic(content, authority),
    subject: checkLength(
      countSubjectCharacters(content.subject),
      1,
      LIMITS.subjectMaxCharacters,
    ),
    body: checkLength(
      countCharacters(content.body),
      bodyMinimum,
      LIMITS.bodyMaxCharacters,
    ),
  };
}

/** What a message needs in order to be sent. A draft needs none of it. */
export function createComposeSchema(
  rules: ComposeRules,
): z.ZodType<DraftContent, DraftContent> {
  return z
    .object({
      recipientType: z.enum(["authority", "person", "business"]),
      recipient: z.string(),
      recipientName: z.string(),
      topic: z.string().nullable(),
      subject: z.string(),
      body: z.string(),
    })
    .superRefine((content, context) => {
      for (const [field, code] of Object.entries(
        checkContent(content, rules),
      )) {
        if (code) {
          context.addIssue({ code: "custom", path: [field], message: code });
        }
      }
    });
}
