import type { MessageHeader } from "../../api/generated/schema";
import { isUnread } from "../../messages/messageChange";
import {
  getMessageTags,
  type MessageTag,
  type RowContext,
} from "./messageTags";

export interface RowDescription {
  /** The sender, or the recipient of an outgoing message. */
  correspondent: string;
  date: string;
  tags: MessageTag[];
  /** Everything that the row shows, as one screen reader label. */
  label: string;
}

export function describeRow(
  header: MessageHeader,
  folderTag: MessageTag | null,
  context: RowContext,
): RowDescription {
  const { t, formatter, now } = context;
  const isIncoming = header.direction === "in";
  const correspondent = isIncoming
    ? header.senderName
    : t("row.to", { name: header.recipientName });
  const date = formatter.formatRowDate(header.receivedAt, now);
  const tags = [
    ...(folderTag ? [folderTag] : []),
    // In search results, "Sent" is both a folder and a delivery status.
    ...getMessageTags(header, context).filter(
      (tag) => tag.label !== folderTag?.label,
    ),
  ];
  const label = [
    isIncoming && t(isUnread(header) ? "row.unopened" : "row.opened"),
    correspondent,
    header.subject,
    date,
    header.flagged && t("row.flagged"),
    header.hasAttachments && t("row.hasAttachments"),
    ...tags.map((tag) => tag.accessibilityLabel ?? tag.label),
    folderTag && header.excerpt,
  ]
    .filter(Boolean)
    .join(", ");
  return { correspondent, date, tags, label };
}
