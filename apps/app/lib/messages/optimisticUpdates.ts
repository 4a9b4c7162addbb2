import type { QueryClient } from "@tanstack/react-query";

import { invalidateAfterChange } from "./invalidateAfterChange";
import { invalidateMailbox } from "./invalidateMailbox";
import { findCachedHeader } from "./messageCache";
import {
  createEdits,
  invertEdit,
  type MessageChange,
  type MessageEdit,
} from "./messageChange";
import { writeEdits } from "./writeEdits";

export interface OptimisticUpdate {
  commitUpdate(): void;
  rollBackUpdate(): void;
}

export interface OptimisticUpdates {
  /** Shows `change` everywhere at once, until it is rolled back. */
  beginUpdate(change: MessageChange): OptimisticUpdate;
  /**
   * Runs `request`, and returns the edits that overlapped it. The response may
   * predate them, so a query applies them again before it caches the response.
   */
  trackRequest<Response>(
    request: () => Promise<Response>,
  ): Promise<{ response: Response; edits: MessageEdit[] }>;
}

/** The one optimistic update and rollback that all message mutations share. */
export function createOptimisticUpdates(
  queryClient: QueryClient,
): OptimisticUpdates {
  const pendingEdits = new Set<MessageEdit>();
  const editsByRequest = new Set<Set<MessageEdit>>();

  /** Starts from the cached state, so that no count is adjusted twice. */
  function writeToCache(mailboxId: string, edits: MessageEdit[]): void {
    const currentEdits = edits.map((edit) => ({
      ...edit,
      header:
        findCachedHeader(queryClient, mailboxId, edit.header.id) ?? edit.header,
    }));
    writeEdits(queryClient, mailboxId, currentEdits);
  }

  function rollBackEdits(mailboxId: string, edits: MessageEdit[]): void {
    const inverseEdits: MessageEdit[] = [];
    for (const edit of edits) {
      for (const editSet of [pendingEdits, ...editsByRequest]) {
        editSet.delete(edit);
      }
      // A later edit of the same fields stays visible, and inherits the state
      // to return to if it is refused too.
      const laterEdit = [...pendingEdits].find(
        ({ kind, header }) =>
          kind === edit.kind && header.id === edit.header.id,
      );
      if (laterEdit) laterEdit.header = edit.header;
      else inverseEdits.push(invertEdit(edit));
    }
    writeToCache(mailboxId, inverseEdits);
    // A refusal often means that another device changed the mailbox.
    void invalidateMailbox(queryClient, mailboxId);
  }

  return {
    beginUpdate(change) {
      const edits = createEdits(change);
      for (const editSet of [pendingEdits, ...editsByRequest]) {
        for (const edit of edits) editSet.add(edit);
      }
      writeToCache(change.mailboxId, edits);
      return {
        commitUpdate() {
          edits.forEach((edit) => pendingEdits.delete(edit));
          invalidateAfterChange(queryClient, change.mailboxId, edits);
        },
        rollBackUpdate: () => rollBackEdits(change.mailboxId, edits),
      };
    },

    async trackRequest(request) {
      const edits = new Set(pendingEdits);
      editsByRequest.add(edits);
      try {
        return { response: await request(), edits: [...edits] };
      } finally {
        editsByRequest.delete(edits);
      }
    },
  };
}
