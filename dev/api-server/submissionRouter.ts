import { randomUUID } from "node:crypto";

import { type Request, Router } from "express";
import multer from "multer";

import type {
  Attachment,
  Message,
  Recipient,
  Submission,
} from "../../apps/app/lib/api/generated/schema";
import { getCallingDevice, getMailbox, getMessage } from "./access";
import { addFile, addMessage, getDetail, removeMessages } from "./messages";
import { ProblemError } from "./problems";
import type { ApiState } from "./state";

export function createSubmissionRouter(state: ApiState): Router {
  const router = Router();
  const storedContents = new WeakMap<Message, string>();

  function listAttachments({
    id: messageId,
    attachmentIds = [],
  }: Submission): Attachment[] {
    const missingIds = attachmentIds.filter(
      (id) => !state.files.some((file) => file.id === id),
    );
    if (missingIds.length > 0) {
      throw new ProblemError("attachment_not_found", { missingIds });
    }
    return state.files
      .filter(({ id }) => attachmentIds.includes(id))
      .map(({ content, ...upload }) => ({
        ...upload,
        messageId,
        role: "additional",
      }));
  }

  function describeRecipient(
    { recipient }: Submission,
    answered: Message | null,
  ): Recipient | null {
    if (answered) {
      return {
        type: "authority",
        identifier: answered.senderId,
        displayName: answered.senderName,
      };
    }
    if (!recipient) return null;
    const authority = state.authorities.find(
      ({ id }) => id === recipient.identifier,
    );
    return {
      ...recipient,
      displayName: authority?.name ?? recipient.identifier,
    };
  }

  function storeMessage(
    request: Request,
    submission: Submission,
    storedDraft: Message | undefined,
  ): Message {
    const {
      id,
      mailboxId,
      subject,
      body,
      topic = null,
      replyToId = null,
      forwardOfId = null,
    } = submission;
    const { ownerName } = getMailbox(state, request, mailboxId, "full");
    const answered = replyToId ? getMessage(state, request, replyToId) : null;
    const original = forwardOfId
      ? getMessage(state, request, forwardOfId)
      : answered;
    const attachments = listAttachments(submission);
    const recipient = describeRecipient(submission, answered);
    const isSend = submission.submitMode === "send";
    const now = new Date().toISOString();

    if (
      storedDraft &&
      !isSend &&
      storedDraft.revision !== submission.revision
    ) {
      storedDraft.id = randomUUID();
    }
    removeMessages(state, [id]);
    if (answered && isSend) answered.repliedAt ??= now;
    return addMessage(state, {
      id,
      mailboxId,
      subject,
      body,
      topic,
      replyToId,
      forwardOfId,
      attachments,
      recipient,
      direction: "out",
      status: isSend ? "sent" : "draft",
      revision: isSend ? null : (storedDraft?.revision ?? 0) + 1,
      threadId: answered?.threadId ?? randomUUID(),
      senderId: mailboxId,
      senderName: ownerName,
      authorName: ownerName,
      recipientName: recipient?.displayName ?? "",
      openedAt: now,
      replyAllowed: false,
      quote:
        original && isSend
          ? {
              kind: answered ? "reply" : "forward",
              senderName: original.senderName,
              subject: original.subject,
              receivedAt: original.receivedAt,
              body: original.body,
            }
          : null,
    });
  }

  router.post("/messages", (request, response) => {
    getCallingDevice(state, request);
    const submission: Submission = request.body;
    const content = JSON.stringify({
      ...submission,
      submitMode: null,
      revision: null,
    });
    const stored = state.messages.find(({ id }) => id === submission.id);
    const isUnchanged = stored && storedContents.get(stored) === content;
    if (stored?.status === "sent" && !isUnchanged) {
      throw new ProblemError("message_already_sent", {
        sentAt: stored.receivedAt,
      });
    }

    const isRepeat =
      isUnchanged &&
      (stored.status === "sent" || submission.submitMode === "draft");
    const message = isRepeat
      ? stored
      : storeMessage(request, submission, stored);
    storedContents.set(message, content);
    response.status(201).json(getDetail(state, message));
  });

  router.post(
    "/mailboxes/:id/attachments",
    multer().single("file"),
    (request, response) => {
      getMailbox(state, request, request.params.id, "full");
      const { content, ...upload } = addFile(state, {
        fileName: request.body.fileName,
        mimeType: request.file?.mimetype,
        content: request.file?.buffer,
      });
      response.status(201).json(upload);
    },
  );

  router.get("/attachments/:id", (request, response) => {
    getCallingDevice(state, request);
    const file = state.files.find(({ id }) => id === request.params.id);
    if (!file) throw new ProblemError("attachment_not_found");
    response.type(file.mimeType).send(Buffer.from(file.content));
  });

  return router;
}
