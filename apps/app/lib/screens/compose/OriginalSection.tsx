import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SectionHeader } from "../../components";
import type { DraftOriginal } from "../../drafts/draft";
import { useMessage } from "../../messages/queries";
import { FileSection } from "../messageDetail/FileSection";
import { groupAttachments } from "../messageDetail/groupAttachments";
import { QuoteCard } from "../messageDetail/QuoteCard";

/** The read-only quote and, for a forward, the files that go with it. */
export function OriginalSection({
  original,
}: {
  original: DraftOriginal;
}): ReactElement | null {
  const { t } = useTranslation("compose");

  const { data: message } = useMessage(original.messageId);
  if (!message) return null;
  if (original.kind === "reply") return <QuoteCard quote={message} />;

  const { mailboxId, originalReceivedAt, receivedAt } = message;
  // The quote stands for the files behind the body.
  const { originals, attachments } = groupAttachments(message);
  return (
    <>
      <View>
        <SectionHeader title={t("forward.includedContent")} />
        <QuoteCard
          quote={{ ...message, receivedAt: originalReceivedAt ?? receivedAt }}
        />
      </View>
      <FileSection
        title={t("forward.includedFiles")}
        mailboxId={mailboxId}
        files={[...originals, ...attachments]}
      />
    </>
  );
}
