import { type Request, Router } from "express";

import type {
  Folder,
  Mailbox,
  Message,
} from "../../apps/app/lib/api/generated/schema";
import { getCallingDevice, getMailbox, listOwnMailboxes } from "./access";
import { createFieldError, ProblemError } from "./problems";
import {
  addFolder,
  type ApiState,
  getFolderId,
  type StoredFolder,
} from "./state";

export function createMailboxRouter(state: ApiState): Router {
  const router = Router();

  function countUnread(isIncluded: (message: Message) => boolean): number {
    return state.messages.filter(
      (message) => !message.openedAt && isIncluded(message),
    ).length;
  }

  function listFolders(mailboxId: string): Folder[] {
    return state.folders
      .filter((folder) => folder.mailboxId === mailboxId)
      .map((folder, sortOrder) => ({
        ...folder,
        sortOrder,
        unreadCount: countUnread(({ folderId }) => folderId === folder.id),
      }));
  }

  function describeFolder({ id, mailboxId }: StoredFolder): Folder | undefined {
    return listFolders(mailboxId).find((folder) => folder.id === id);
  }

  function getAvailableName(request: Request, mailboxId: string): string {
    const name = String(request.body.name).trim();
    const isTaken = listFolders(mailboxId).some(
      (folder) =>
        folder.id !== request.params.id &&
        folder.name.toLowerCase() === name.toLowerCase(),
    );
    if (isTaken) throw createFieldError("name", "name_taken");
    return name;
  }

  function getCustomFolder(request: Request): StoredFolder {
    const folder = state.folders.find(({ id }) => id === request.params.id);
    if (!folder) throw new ProblemError("folder_not_found");
    getMailbox(state, request, folder.mailboxId, "full");
    if (folder.system) throw new ProblemError("system_folder");
    return folder;
  }

  router.get("/authorities", (request, response) => {
    getCallingDevice(state, request);
    response.json({ items: state.authorities, nextCursor: null });
  });

  router.get("/mailboxes", (request, response) => {
    const items: Mailbox[] = listOwnMailboxes(state, request).map(
      ({ userId, ...mailbox }) => ({
        ...mailbox,
        unreadCount: countUnread(
          ({ mailboxId, trashedAt }) => mailboxId === mailbox.id && !trashedAt,
        ),
      }),
    );
    response.json({ items, nextCursor: null });
  });

  router.get("/mailboxes/:id/folders", (request, response) => {
    response.json({
      items: listFolders(getMailbox(state, request, request.params.id).id),
      nextCursor: null,
    });
  });

  router.post("/mailboxes/:id/folders", (request, response) => {
    const { id } = getMailbox(state, request, request.params.id, "full");
    response
      .status(201)
      .json(
        describeFolder(addFolder(state, getAvailableName(request, id), id)),
      );
  });

  router.patch("/folders/:id", (request, response) => {
    const folder = getCustomFolder(request);
    folder.name = getAvailableName(request, folder.mailboxId);
    response.json(describeFolder(folder));
  });

  router.delete("/folders/:id", (request, response) => {
    const folder = getCustomFolder(request);
    const messages = state.messages.filter(
      ({ folderId }) => folderId === folder.id,
    );
    for (const message of messages) {
      message.folderId = getFolderId(state, "inbox", folder.mailboxId);
    }
    state.folders = state.folders.filter(({ id }) => id !== folder.id);
    response.json({ movedCount: messages.length });
  });

  return router;
}
