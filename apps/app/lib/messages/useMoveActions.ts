import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Folder, MessageHeader } from "../api/generated/schema";
import { useToast } from "../components";
import { useErrorToast } from "../errors";
import { useFolderName } from "../folders/folderDisplay";
import { getFoldersQueryOptions } from "../folders/queries";
import { useMailboxStore } from "../mailboxes/useMailboxStore";
import { useServices } from "../platform/ServicesProvider";
import { useUserScope } from "../session";
import { createEdits, type MessageChange } from "./messageChange";
import { type Move, planMoves } from "./planMoves";
import { useMessageSync } from "./useMessageSync";

export interface MoveActions {
  moveMessages(headers: MessageHeader[], folder: Folder): void;
  trashMessages(headers: MessageHeader[]): void;
  restoreMessages(headers: MessageHeader[]): void;
  purgeMessages(headers: MessageHeader[]): void;
}

type MovePlanner = (folders: Folder[]) => Move[];

export function useMoveActions(): MoveActions {
  const { t } = useTranslation(["messageList", "common"]);
  const { api, queryClient } = useUserScope();
  const { clock } = useServices();
  const { updates, runChange } = useMessageSync();
  const mailboxStore = useMailboxStore();
  const { showToast } = useToast();
  const showError = useErrorToast();
  const getFolderName = useFolderName();

  return useMemo(() => {
    function closePaneOf(headers: MessageHeader[]): void {
      const { paneMessageId } = mailboxStore.getState();
      if (headers.some(({ id }) => id === paneMessageId)) {
        mailboxStore.setState({ paneMessageId: null });
      }
    }

    function describeMoves(moves: Move[]): string {
      const count = moves.flatMap(({ headers }) => headers).length;
      // Only a restore has several target folders.
      return moves[0] && moves.length === 1
        ? t("toast.moved", { count, folder: getFolderName(moves[0].folder) })
        : t("toast.restored", { count });
    }

    function undoChanges(mailboxId: string, changes: MessageChange[]): void {
      const edits = changes.flatMap(createEdits);
      const originIds = new Map(
        edits.map(({ header }) => [header.id, header.folderId]),
      );
      const headers = edits.map(({ header, patch }) => ({
        ...header,
        ...patch,
      }));
      void runMoves(mailboxId, { canUndo: false }, (folders) =>
        planMoves(headers, folders, ({ id }) => originIds.get(id)),
      );
    }

    async function runMoves(
      mailboxId: string,
      { canUndo }: { canUndo: boolean },
      planner: MovePlanner,
    ): Promise<void> {
      try {
        const options = getFoldersQueryOptions(api, updates, mailboxId);
        const moves = planner(await queryClient.ensureQueryData(options));
        if (moves.length === 0) return;
        const changedAt = new Date(clock.getWallTime()).toISOString();
        const changes = moves.map((move): MessageChange => ({
          kind: "move",
          mailboxId,
          changedAt,
          ...move,
        }));
        const requests = changes.map(runChange);
        closePaneOf(moves.flatMap(({ headers }) => headers));
        await Promise.all(requests);
        const undoAction = {
          label: t("common:undo"),
          onPress: () => undoChanges(mailboxId, changes),
        };
        showToast({
          message: describeMoves(moves),
          action: canUndo ? undoAction : undefined,
        });
      } catch (error) {
        showError(error, () => void runMoves(mailboxId, { canUndo }, planner));
      }
    }

    function startMoves(headers: MessageHeader[], planner: MovePlanner): void {
      if (headers[0]) {
        void runMoves(headers[0].mailboxId, { canUndo: true }, planner);
      }
    }

    function purgeMessages(headers: MessageHeader[]): void {
      if (!headers[0]) return;
      closePaneOf(headers);
      runChange({
        kind: "purge",
        mailboxId: headers[0].mailboxId,
        headers,
      }).then(
        () =>
          showToast({ message: t("toast.purged", { count: headers.length }) }),
        (error: unknown) => showError(error, () => purgeMessages(headers)),
      );
    }

    return {
      moveMessages: (headers, folder) =>
        startMoves(headers, () =>
          planMoves(headers, [folder], () => folder.id),
        ),
      trashMessages: (headers) =>
        startMoves(headers, (folders) =>
          planMoves(headers, folders, () => "trash"),
        ),
      restoreMessages: (headers) =>
        startMoves(headers, (folders) =>
          planMoves(headers, folders, (header) => header.restoreFolderId),
        ),
      purgeMessages,
    };
  }, [
    api,
    clock,
    getFolderName,
    mailboxStore,
    queryClient,
    runChange,
    showError,
    showToast,
    t,
    updates,
  ]);
}
