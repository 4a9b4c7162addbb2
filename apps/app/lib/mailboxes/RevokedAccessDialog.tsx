import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Dialog, Text } from "../components";
import { ERROR_TABLE } from "../errors/errorTable";
import { showInbox } from "../navigation/showInbox";
import { useUserScope } from "../session";
import { useOpenSupport } from "../support/supportContext";
import type { ActiveMailbox } from "./mailboxStore";
import { useDeleteMailboxData } from "./useDeleteMailboxData";
import { useMailboxStore } from "./useMailboxStore";
import { watchMailboxAccess } from "./watchMailboxAccess";

const MAX_LISTED_NAMES = 3;
const SUPPORT_CODE = ERROR_TABLE.mailbox_not_found.supportCode;

/** Leaves and deletes each mailbox whose grant has ended, and explains why. */
export function RevokedAccessDialog(): ReactElement {
  const { t } = useTranslation(["mailboxes", "common", "session"]);
  const { user, queryClient } = useUserScope();
  const mailboxStore = useMailboxStore();
  const deleteMailboxData = useDeleteMailboxData();
  const openSupport = useOpenSupport();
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

  function contactSupport(): void {
    closeDialog();
    openSupport(SUPPORT_CODE);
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
      actions={
        <>
          <Button label={t("common:ok")} onPress={closeDialog} />
          <Button
            variant="text"
            label={t("session:support.contact")}
            onPress={contactSupport}
          />
        </>
      }
    >
      <Text selectable variant="caption" weight="medium" color="textSecondary">
        {t("common:errorCode", { code: SUPPORT_CODE })}
      </Text>
    </Dialog>
  );
}
