import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import type { Message, MessageHeader } from "../../api/generated/schema";
import { AppError, hasErrorCode, isConnectionError } from "../../errors";
import { useActiveMailbox } from "../../mailboxes/useActiveMailbox";
import { invalidateMailbox } from "../../messages/invalidateMailbox";
import { messageKeys } from "../../messages/messageKeys";
import { OtherMailboxError } from "../../messages/OtherMailboxError";
import { useMessage, useMessageHeader } from "../../messages/queries";
import { needsLegalConsent } from "./needsLegalConsent";

/** Only the "ready" state carries content. */
export type MessageView =
  | { status: "loading"; header: MessageHeader | undefined }
  | {
      status: "failed";
      header: MessageHeader | undefined;
      error: unknown;
      retry(): void;
    }
  | { status: "gone" }
  | { status: "draft" }
  | { status: "otherMailbox"; mailboxId: string }
  | { status: "consentRequired"; header: MessageHeader; consent(): void }
  | {
      status: "ready";
      header: Message;
      savedAt: number;
      refreshError: unknown;
      retry(): void;
    };

export function useMessageView(messageId: string): MessageView {
  const queryClient = useQueryClient();
  const { id: mailboxId, accessLevel } = useActiveMailbox();
  const {
    data: message,
    dataUpdatedAt,
    error,
    refetch,
  } = useMessage(messageId);
  const cachedHeader = useMessageHeader(messageId);
  const [hasConsented, setHasConsented] = useState(false);
  const header = message ?? cachedHeader;
  const isNotFound = hasErrorCode(error, "message_not_found");
  const retry = (): void => void refetch();

  // Removing the query while it is observed would fetch it again.
  useEffect(() => {
    if (!isNotFound) return;
    return () => {
      queryClient.removeQueries({
        queryKey: messageKeys.detail(mailboxId, messageId),
      });
      void invalidateMailbox(queryClient, mailboxId);
    };
  }, [isNotFound, mailboxId, messageId, queryClient]);

  if (error instanceof OtherMailboxError) {
    return { status: "otherMailbox", mailboxId: error.mailboxId };
  }
  if (isNotFound) return { status: "gone" };
  if (error && !message) {
    const isUnreachable = hasErrorCode(error, "no_connection");
    return {
      status: "failed",
      header,
      error: isUnreachable ? new AppError("message_not_cached") : error,
      retry,
    };
  }
  if (header && !hasConsented && needsLegalConsent(header, accessLevel)) {
    return {
      status: "consentRequired",
      header,
      consent: () => setHasConsented(true),
    };
  }
  if (!message) return { status: "loading", header };
  if (message.status === "draft") return { status: "draft" };
  // The offline banner covers a connection error.
  const refreshError = isConnectionError(error) ? null : error;
  return {
    status: "ready",
    header: message,
    savedAt: dataUpdatedAt,
    refreshError,
    retry,
  };
}
