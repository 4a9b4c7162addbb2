import { router } from "expo-router";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "../components";
import { reportError } from "../errors/reportError";
import { useMessageSync } from "../messages/useMessageSync";
import { useServices } from "../platform/ServicesProvider";
import { removeMailboxQueries } from "../query";
import { updateQueryData } from "../query/updateQueryData";
import { useUserScope } from "../session";
import { getMailboxDirectory } from "./getMailboxDirectory";
import { mailboxKeys } from "./mailboxKeys";
import type { ActiveMailbox } from "./mailboxStore";
import type { Mailbox } from "./types";
import { useMailboxStore } from "./useMailboxStore";
import { watchMailboxAccess } from "./watchMailboxAccess";

const MAX_LISTED_NAMES = 3;

/** Returns a function that deletes what this device holds from a mailbox. */
function useDeleteMailboxData(): (mailboxId: string) => void {
  const { queryClient, storage } = useUserScope();
  const { files, crashReporter } = useServices();
  const { queue } = useMessageSync();

  return (mailboxId) => {
    const directory = getMailboxDirectory(mailboxId);
    removeMailboxQueries(queryClient, mailboxId);
    updateQueryData<Mailbox[]>(queryClient, mailboxKeys.list, (mailboxes) =>
      mailboxes.filter(({ id }) => id !== mailboxId),
    );
    queue.discardMailbox(mailboxId);
    for (const key of storage.getAllKeys()) {
      if (key.startsWith(`${directory}/`)) storage.deleteItem(key);
    }
    files
      .deleteDirectory(directory)
      .catch((error: unknown) => reportError(crashReporter, error));
  };
}

/** Leaves and deletes each mailbox whose grant has ended, and explains why. */
export function RevokedAccessDialog(): ReactElement {
  const { t } = useTranslation(["mailboxes", "common"]);
  const { user, queryClient } = useUserScope();
  const mailboxStore = useMailboxStore();
  const deleteMailboxData = useDeleteMailboxData();
  const [ownerNames, setOwnerNames] = useState<string[]>([]);

  const handleRevoked = useEffectEvent(({ id, ownerName }: ActiveMailbox) => {
    const { activeMailbox, controls } = mailboxStore.getState();
    if (activeMailbox.id === id) {
      controls.switchMailbox(user.mailboxId);
      router.dismissTo("/");
    }
    deleteMailboxData(id);
    setOwnerNames((previousNames) => [...previousNames, ownerName]);
  });

  useEffect(
    () =>
      watchMailboxAccess(queryClient, {
        getActiveMailbox: () => mailboxStore.getState().activeMailbox,
        onRevoked: (mailbox) => handleRevoked(mailbox),
        onMailboxesFetched() {
          const { activeMailbox, controls } = mailboxStore.getState();
          controls.switchMailbox(activeMailbox.id);
        },
      }),
    [mailboxStore, queryClient],
  );

  function closeDialog(): void {
    setOwnerNames([]);
  }

  return (
    <Dialog
      visible={ownerNames.length > 0}
      onClose={closeDialog}
      icon="eye-off-outline"
      tone="violet"
      title={t("revoked.title")}
      message={t("revoked.message", {
        name:
          ownerNames.length > MAX_LISTED_NAMES
            ? t("revoked.manyOwners", { total: ownerNames.length })
            : ownerNames.join(", "),
      })}
      actions={<Button label={t("common:ok")} onPress={closeDialog} />}
    />
  );
}
