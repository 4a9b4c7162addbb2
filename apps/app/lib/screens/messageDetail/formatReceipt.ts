import type { TFunction } from "i18next";

import type { Message } from "../../api/generated/schema";
import { stripBidiControls } from "../../attachments/fileTypes";
import type { Formatter } from "../../i18n";

/** The user's proof of what was sent and when. The ISO timestamps carry the seconds and the zone. */
export function formatReceipt(
  message: Message,
  t: TFunction<"messageDetail">,
  { formatDanishDateTime }: Formatter,
): { title: string; text: string } {
  const { senderName, authorName, acknowledgedAt, topic, quote, attachments } =
    message;
  const title = t("receipt.text.title", { subject: message.fullSubject });
  const describeTime = (
    timestamp: string,
  ): { date: string; timestamp: string } => ({
    date: formatDanishDateTime(timestamp, "dayMonthYear"),
    timestamp,
  });

  const facts = [
    t("receipt.text.sent", describeTime(message.receivedAt)),
    acknowledgedAt && t("receipt.text.received", describeTime(acknowledgedAt)),
    t("receipt.text.from", { name: senderName }),
    authorName &&
      authorName !== senderName &&
      t("receipt.text.author", { name: authorName }),
    t("receipt.text.to", { name: message.recipientName }),
    topic && t("receipt.text.topic", { topic }),
    quote?.kind === "forward" &&
      t("receipt.text.forwarded", {
        subject: quote.subject,
        name: quote.senderName,
      }),
    t("receipt.text.reference", { id: message.id }),
  ];
  const fileLines = attachments.map(
    ({ fileName }) => `- ${stripBidiControls(fileName)}`,
  );
  const sections = [
    title,
    facts.filter(Boolean).join("\n"),
    message.body,
    fileLines.length > 0 && [t("receipt.text.files"), ...fileLines].join("\n"),
  ];

  return { title, text: sections.filter(Boolean).join("\n\n") };
}
