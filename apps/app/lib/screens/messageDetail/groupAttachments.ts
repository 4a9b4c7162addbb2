import type { Attachment, Message } from "../../api/generated/schema";
import { normalizeMimeType } from "../../attachments/fileTypes";

const TEXT_MIME_TYPES = ["text/plain", "text/html", "application/xhtml+xml"];

interface AttachmentGroups {
  /** The official version, which is offered before the text. */
  originals: Attachment[];
  attachments: Attachment[];
  /** The files behind the body. They can hold more than it, such as images. */
  bodySources: Attachment[];
}

/** Each file is in exactly one group. */
export function groupAttachments({
  attachments,
  body,
  bodyFormat,
}: Pick<Message, "attachments" | "body" | "bodyFormat">): AttachmentGroups {
  const mainFiles = attachments.filter(({ role }) => role === "main");
  const hasTextBody = body !== "" && bodyFormat !== "pdf";
  const isBodySource = ({ mimeType }: Attachment): boolean =>
    hasTextBody && TEXT_MIME_TYPES.includes(normalizeMimeType(mimeType));

  return {
    originals: mainFiles.filter((file) => !isBodySource(file)),
    attachments: attachments.filter(({ role }) => role === "additional"),
    bodySources: mainFiles.filter(isBodySource),
  };
}
