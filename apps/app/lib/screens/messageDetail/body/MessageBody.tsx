import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Attachment, Message } from "../../../api/generated/schema";
import { Card, SectionHeader } from "../../../components";
import { Note } from "../Note";
import { BodySkeleton } from "./BodySkeleton";
import { DocumentCard } from "./DocumentCard";
import { HtmlBody } from "./HtmlBody";
import { PlainText } from "./PlainText";

interface MessageBodyProps {
  message: Message;
  /** The first file that the screen offers as the official version. */
  original: Attachment | undefined;
}

export function MessageBody({
  message,
  original,
}: MessageBodyProps): ReactElement | null {
  const { t } = useTranslation("messageDetail");
  const { body, bodyHtml, bodyFormat, bodyPending, direction } = message;

  if (bodyPending) {
    return (
      <>
        <Note icon="time-outline" text={t("original.pending")} />
        <BodySkeleton />
      </>
    );
  }
  if (body.trim() === "") {
    // A forward can be sent without a note.
    if (direction === "out") return null;
    if (original) {
      return (
        <DocumentCard file={{ ...original, mailboxId: message.mailboxId }} />
      );
    }
    return <Note icon="information-circle-outline" text={t("noBody")} />;
  }

  const content = (
    <Card padded>
      {bodyHtml ? <HtmlBody html={bodyHtml} /> : <PlainText text={body} />}
    </Card>
  );
  if (bodyFormat !== "pdf") return content;
  return (
    <>
      <Note icon="information-circle-outline" text={t("original.textNote")} />
      <View>
        <SectionHeader title={t("original.textTitle")} />
        {content}
      </View>
    </>
  );
}
