import { Redirect } from "expo-router";
import { type ReactElement, useState } from "react";

import {
  createDraftFromMessage,
  createEmptyDraft,
  createForwardDraft,
  createReplyDraft,
  getOriginal,
} from "../../drafts/createDraft";
import type { DraftOriginal } from "../../drafts/draft";
import { type ComposeParams, findDraft } from "../../drafts/findDraft";
import { useServerDraft } from "../../drafts/queries";
import { useDraftManager } from "../../drafts/useDraftManager";
import { AppError } from "../../errors";
import {
  useActiveMailboxId,
  useCanWrite,
} from "../../mailboxes/useActiveMailbox";
import { useMessage, useMessageHeader } from "../../messages/queries";
import { needsLegalConsent } from "../messageDetail/needsLegalConsent";
import { ComposePlaceholder } from "./ComposePlaceholder";
import { DraftEditor } from "./DraftEditor";

/** Writes a new message, a reply or a forward, or continues a draft. */
export function ComposeScreen(params: ComposeParams): ReactElement {
  const { store } = useDraftManager();
  const mailboxId = useActiveMailboxId();
  // Decided once: a mailbox switch or a lost grant must not close the form.
  const [canWrite] = useState(useCanWrite());
  const [localDraft] = useState(() => findDraft(store.listDrafts(), params));
  const original = getOriginal(params);

  if (localDraft) return <DraftEditor createDraft={() => localDraft} />;
  if (!canWrite) {
    return <ComposePlaceholder error={new AppError("read_only_access")} />;
  }
  if (params.draftId) return <ServerDraftLoader messageId={params.draftId} />;
  if (original) return <OriginalLoader original={original} />;
  return <DraftEditor createDraft={(id) => createEmptyDraft(id, mailboxId)} />;
}

function ServerDraftLoader({ messageId }: { messageId: string }): ReactElement {
  const { data: message, error, refetch } = useServerDraft(messageId);
  if (!message) {
    return <ComposePlaceholder error={error} onRetry={() => void refetch()} />;
  }
  if (message.status !== "draft") {
    return <MessageRedirect messageId={messageId} />;
  }
  return (
    <DraftEditor
      createDraft={(id) => ({ ...createDraftFromMessage(message), id })}
    />
  );
}

function OriginalLoader({
  original,
}: {
  original: DraftOriginal;
}): ReactElement {
  const { error, refetch } = useMessage(original.messageId);
  const cachedHeader = useMessageHeader(original.messageId);
  // Kept once loaded: the form stays when the original leaves the cache.
  const [header, setHeader] = useState(cachedHeader);
  if (!header && cachedHeader) setHeader(cachedHeader);

  if (!header) {
    return <ComposePlaceholder error={error} onRetry={() => void refetch()} />;
  }
  if (needsLegalConsent(header, "full")) {
    return <MessageRedirect messageId={header.id} />;
  }
  if (original.kind === "forward") {
    return <DraftEditor createDraft={(id) => createForwardDraft(id, header)} />;
  }
  if (!header.replyAllowed) {
    return <ComposePlaceholder error={new AppError("reply_not_allowed")} />;
  }
  return <DraftEditor createDraft={(id) => createReplyDraft(id, header)} />;
}

function MessageRedirect({ messageId }: { messageId: string }): ReactElement {
  return (
    <Redirect href={{ pathname: "/message/[id]", params: { id: messageId } }} />
  );
}
