import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AttachmentRow } from "../../attachments/AttachmentRow";
import { useOpenAttachment } from "../../attachments/useOpenAttachment";
import { Card, Divider, SectionHeader } from "../../components";
import type { DraftOriginal } from "../../drafts/draft";
import { useMessage } from "../../messages/queries";
import { QuoteCard } from "../messageDetail/QuoteCard";

/** The read-only quote and, for a forward, the files that go with it. */
export function OriginalSection({
  original,
}: {
  original: DraftOriginal;
}): ReactElement | null {
  const { t } = useTranslation("compose");
  const openAttachment = useOpenAttachment();
  const { data: message } = useMessage(original.messageId);
  if (!message) return null;
  if (original.kind === "reply") return <QuoteCard quote={message} />;

  const { attachments, mailboxId, originalReceivedAt, receivedAt } = message;
  return (
    <>
      <View>
        <SectionHeader title={t("forward.includedContent")} />
        <QuoteCard
          quote={{ ...message, receivedAt: originalReceivedAt ?? receivedAt }}
        />
      </View>
      {attachments.length > 0 && (
        <Card>
          {attachments.map((attachment, index) => (
            <Fragment key={attachment.id}>
              {index > 0 && <Divider inset="tile" />}
              <AttachmentRow
                file={attachment}
                chevron
                onPress={() => openAttachment({ ...attachment, mailboxId })}
              />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}
