import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Message } from "../../api/generated/schema";
import { AppointmentCard } from "../../calendar/AppointmentCard";
import { useFormatter } from "../../i18n";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { ActionLinks } from "./ActionLinks";
import { MessageBody } from "./body/MessageBody";
import { BodySourceButton } from "./BodySourceButton";
import { FileSection } from "./FileSection";
import { ForwardNote } from "./ForwardNote";
import { groupAttachments } from "./groupAttachments";
import { Note } from "./Note";
import { QuoteCard } from "./QuoteCard";
import { ReceiptCard } from "./ReceiptCard";
import { ThreadSection } from "./ThreadSection";
import { useMarkOpened } from "./useMarkOpened";

/** Everything that counts as reading the message, so rendering it marks it as opened. */
export function MessageContent({
  message,
}: {
  message: Message;
}): ReactElement {
  const { t } = useTranslation("messageDetail");
  const { formatDateTime } = useFormatter();
  const canWrite = useCanWrite();
  useMarkOpened(message);
  const { mailboxId, direction, appointments, quote } = message;
  const { originals, attachments, bodySources } = groupAttachments(message);
  const isReplyRefused =
    canWrite &&
    direction === "in" &&
    !message.replyAllowed &&
    !message.forwardedBy;

  return (
    <>
      {direction === "out" && <ReceiptCard message={message} />}
      <ForwardNote message={message} />
      {appointments.map((appointment) => (
        <AppointmentCard
          key={appointment.id}
          mailboxId={mailboxId}
          appointment={appointment}
          showsTitle={appointments.length > 1}
        />
      ))}
      <FileSection
        title={t("original.title")}
        tone="primary"
        mailboxId={mailboxId}
        files={originals}
      />
      <MessageBody message={message} original={originals[0]} />
      {quote && <QuoteCard quote={quote} />}
      <ActionLinks links={message.actionLinks} />
      <FileSection
        title={t("attachmentCount", { count: attachments.length })}
        mailboxId={mailboxId}
        files={attachments}
      />
      <ThreadSection message={message} />
      {message.seenBy.map(({ name, seenAt }) => (
        <Note
          key={`${name} ${seenAt}`}
          icon="eye-outline"
          text={`${t("seenBy", { name })} · ${formatDateTime(seenAt)}`}
        />
      ))}
      {isReplyRefused && (
        <Note icon="information-circle-outline" text={t("noReply")} />
      )}
      {bodySources.map((file) => (
        <BodySourceButton key={file.id} file={{ ...file, mailboxId }} />
      ))}
    </>
  );
}
