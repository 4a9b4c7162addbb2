import { type Request, Router } from "express";

import type {
  BatchChange,
  Message,
  MessageChange,
  MessageHeader,
  UpcomingItem,
} from "../../apps/app/lib/api/generated/schema";
import { foldText, splitSearchWords } from "../../apps/server/src/text/folding";
import { getMailbox, getMessage } from "./access";
import { getDetail, getHeader, removeMessages, sortMessages } from "./messages";
import { ProblemError } from "./problems";
import type { ApiState } from "./state";

function containsWords(text: string, query: unknown): boolean {
  return splitSearchWords(String(query ?? "")).every((word) =>
    foldText(text).includes(word),
  );
}

function getSearchHit(message: Message, query: unknown): MessageHeader {
  const matchesHeader = containsWords(
    `${message.subject} ${message.senderName}`,
    query,
  );
  return matchesHeader
    ? getHeader(message)
    : { ...getHeader(message), excerpt: message.body };
}

function listUpcomingItems(message: Message): UpcomingItem[] {
  const header = getHeader(message);
  const items = message.appointments.map(
    ({ id, start, title }): UpcomingItem => ({
      id,
      kind: "appointment",
      dueAt: start,
      title,
      message: header,
    }),
  );
  if (message.replyDeadline && !message.repliedAt) {
    items.push({
      id: message.id,
      kind: "deadline",
      dueAt: message.replyDeadline,
      title: message.subject,
      message: header,
    });
  }
  return items.filter(
    ({ dueAt }) => !message.trashedAt && Date.parse(dueAt) > Date.now(),
  );
}

export function createMessageRouter(state: ApiState): Router {
  const router = Router();

  function listMailboxMessages(request: Request): Message[] {
    const { id } = getMailbox(state, request, request.params.id);
    return sortMessages(
      state.messages.filter(({ mailboxId }) => mailboxId === id),
    );
  }

  function matchesQuery(
    message: Message,
    { q, filter, folder = q ? undefined : "inbox" }: Request["query"],
  ): boolean {
    const { id, kind } =
      state.folders.find((entry) => entry.id === message.folderId) ?? {};
    if (folder && folder !== id && folder !== kind) return false;
    if (filter === "unread" && message.openedAt) return false;
    if (filter === "flagged" && !message.flagged) return false;
    return (
      !q ||
      containsWords(
        `${message.subject} ${message.senderName} ${message.body}`,
        q,
      )
    );
  }

  function changeMessage(
    request: Request,
    messageId: unknown,
    { opened, flagged, folderId }: MessageChange,
  ): MessageHeader {
    const message = getMessage(state, request, messageId);
    const { accessLevel } = getMailbox(
      state,
      request,
      message.mailboxId,
      folderId ? "full" : "read",
    );
    const now = new Date().toISOString();
    if (folderId) {
      const folder = state.folders.find(({ id }) => id === folderId);
      if (!folder) throw new ProblemError("folder_not_found");
      message.trashedAt = folder.kind === "trash" ? now : null;
      message.restoreFolderId =
        folder.kind === "trash" ? message.folderId : null;
      message.folderId = folderId;
    }
    message.flagged = flagged ?? message.flagged;
    if (opened) message.openedAt ??= now;
    if (opened && message.legalNotification && accessLevel === "full") {
      message.servedAt ??= now;
    }
    return getHeader(message);
  }

  function deleteMessages(request: Request, messageIds: unknown[]): void {
    const messages = messageIds.map((id) => getMessage(state, request, id));
    if (
      messages.some(({ status, trashedAt }) => status !== "draft" && !trashedAt)
    ) {
      throw new ProblemError("message_not_in_trash");
    }
    removeMessages(
      state,
      messages.map(({ id }) => id),
    );
  }

  router.get("/mailboxes/:id/messages", (request, response) => {
    const { query } = request;
    const messages = listMailboxMessages(request);
    const remaining = messages
      .slice(messages.findIndex(({ id }) => id === query.cursor) + 1)
      .filter((message) => matchesQuery(message, query));
    const items = remaining
      .slice(0, Number(query.limit ?? 50))
      .map((message) => getSearchHit(message, query.q));
    response.json({
      items,
      nextCursor: remaining.length > items.length ? items.at(-1)?.id : null,
    });
  });

  router.get("/mailboxes/:id/upcoming", (request, response) => {
    const items = listMailboxMessages(request)
      .flatMap(listUpcomingItems)
      .sort((first, second) => first.dueAt.localeCompare(second.dueAt));
    response.json({ items, nextCursor: null });
  });

  router.patch("/mailboxes/:id/messages", (request, response) => {
    const change: BatchChange = request.body;
    response.json({
      items: change.ids.map((id) => changeMessage(request, id, change)),
      nextCursor: null,
    });
  });

  router.post("/mailboxes/:id/messages/purge", (request, response) => {
    deleteMessages(request, request.body.ids);
    response.status(204).end();
  });

  router.get("/messages/:id", (request, response) => {
    response.json(
      getDetail(state, getMessage(state, request, request.params.id)),
    );
  });

  router.patch("/messages/:id", (request, response) => {
    response.json(changeMessage(request, request.params.id, request.body));
  });

  router.delete("/messages/:id", (request, response) => {
    deleteMessages(request, [request.params.id]);
    response.status(204).end();
  });

  return router;
}
