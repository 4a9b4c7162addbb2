import type { Api } from "../api";
import type { MessageChange } from "./messageChange";

async function patchMessages(
  api: Api,
  mailboxId: string,
  ids: string[],
  body: { flagged: boolean } | { folderId: string },
): Promise<void> {
  const [id] = ids;
  if (id && ids.length === 1) {
    await api.patch("/messages/{id}", { path: { id }, body });
    return;
  }
  await api.patch("/mailboxes/{id}/messages", {
    path: { id: mailboxId },
    body: { ids, ...body },
  });
}

export async function sendChange(
  api: Api,
  change: MessageChange,
): Promise<void> {
  const { mailboxId } = change;
  const ids = change.headers.map(({ id }) => id);
  switch (change.kind) {
    case "open":
      for (const id of ids) {
        await api.patch("/messages/{id}", {
          path: { id },
          body: { opened: true },
        });
      }
      return;
    case "flag":
      return patchMessages(api, mailboxId, ids, { flagged: change.flagged });
    case "move":
      return patchMessages(api, mailboxId, ids, { folderId: change.folder.id });
    case "purge":
      await api.post("/mailboxes/{id}/messages/purge", {
        path: { id: mailboxId },
        body: { ids },
      });
  }
}
