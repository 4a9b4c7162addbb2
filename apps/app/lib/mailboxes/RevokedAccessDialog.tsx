import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog } from "../components";
import { showInbox } from "../navigation/showInbox";
import { useUserScope } from "../session";
import type { ActiveMailbox } from "./mailboxStore";
import { useDeleteMailboxData } from "./useDeleteMailboxData";
import { useMailboxStore } from "./useMailboxStore";
import { watchMailboxAccess } from "./watchMailboxAccess";

const MAX_LISTED_NAMES = 3;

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
      showInbox();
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
