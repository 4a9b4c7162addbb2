import { type ReactElement, useRef, useState } from "react";
import { FormProvider } from "react-hook-form";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";

import { useAuthorities } from "../../authorities/queries";
import { Card, Divider, ScrollScreen } from "../../components";
import type { DraftOriginal } from "../../drafts/draft";
import { useDraft } from "../../drafts/useDraftManager";
import { useMessageHeader } from "../../messages/queries";
import { AttachmentsSection } from "./attachments/AttachmentsSection";
import { ComposeHeader } from "./ComposeHeader";
import { ComposeNotices } from "./ComposeNotices";
import { AuthorityFields } from "./fields/AuthorityFields";
import { BodyField } from "./fields/BodyField";
import { ForwardRecipientFields } from "./fields/ForwardRecipientFields";
import { FromField } from "./fields/FromField";
import { RecipientTypeField } from "./fields/RecipientTypeField";
import { ReplyRecipientField } from "./fields/ReplyRecipientField";
import { SubjectField } from "./fields/SubjectField";
import { ForwardConfirmation } from "./ForwardConfirmation";
import { OriginalSection } from "./OriginalSection";
import { SaveDraftButton } from "./SaveDraftButton";
import { StorageNotice } from "./StorageNotice";
import { useComposeForm } from "./useComposeForm";
import { useSendAction } from "./useSendAction";

interface ComposeFormProps {
  draftId: string;
  original: DraftOriginal | null;
}

/** It subscribes to no form value, so a keystroke renders only its field. */
export function ComposeForm({
  draftId,
  original,
}: ComposeFormProps): ReactElement {
  const kind = original?.kind ?? "new";
  const originalHeader = useMessageHeader(original?.messageId ?? "");
  const { data: authorities = [] } = useAuthorities();
  const isSending = useDraft(draftId, ({ status }) => status === "sending");
  const hasFiles = useDraft(
    draftId,
    ({ attachments }) => attachments.length > 0,
  );
  const [isAddingFiles, setIsAddingFiles] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const isAuthorityRequired = hasFiles || originalHeader?.direction === "out";
  const form = useComposeForm(draftId, {
    kind,
    authorities,
    isAuthorityRequired,
  });
  const send = useSendAction(draftId, form, () =>
    scrollRef.current?.scrollTo({ y: 0 }),
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen
        scrollRef={scrollRef}
        header={
          <ComposeHeader
            draftId={draftId}
            kind={kind}
            isAddingFiles={isAddingFiles}
            onSend={send.requestSend}
          />
        }
      >
        <StorageNotice draftId={draftId} />
        <ComposeNotices
          draftId={draftId}
          original={original}
          onRetry={send.requestSend}
        />
        {kind === "forward" && (
          <RecipientTypeField
            original={originalHeader}
            isReadOnly={isSending}
          />
        )}
        <Card>
          <FromField
            draftId={draftId}
            isReadOnly={isSending || original !== null}
          />
          {kind === "new" && <AuthorityFields isReadOnly={isSending} />}
          {kind === "forward" && (
            <ForwardRecipientFields isReadOnly={isSending} />
          )}
          {original?.kind === "reply" && (
            <ReplyRecipientField originalId={original.messageId} />
          )}
          <Divider inset="text" />
          <SubjectField isReadOnly={isSending} />
          <Divider inset="text" />
          <BodyField kind={kind} isReadOnly={isSending} />
        </Card>
        <AttachmentsSection
          draftId={draftId}
          isReadOnly={isSending}
          isAddingFiles={isAddingFiles}
          onAddingFilesChange={setIsAddingFiles}
        />
        {original && <OriginalSection original={original} />}
        {!isSending && <SaveDraftButton draftId={draftId} />}
      </ScrollScreen>
      <ForwardConfirmation
        content={send.contentToConfirm}
        onConfirm={send.confirmSend}
        onClose={send.cancelSend}
      />
    </FormProvider>
  );
}
