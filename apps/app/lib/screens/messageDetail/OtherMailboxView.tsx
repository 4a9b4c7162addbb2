import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, StatusView } from "../../components";
import { ErrorView } from "../../errors";
import { useMailboxes } from "../../mailboxes/queries";
import { useMailboxStore } from "../../mailboxes/useMailboxStore";
import { BodySkeleton } from "./body/BodySkeleton";

/** A link never shows a message under the name or rights of another mailbox. */
export function OtherMailboxView({
  mailboxId,
}: {
  mailboxId: string;
}): ReactElement {
  const { t } = useTranslation("messageDetail");
  const { data: mailboxes, error, refetch } = useMailboxes();
  const mailboxStore = useMailboxStore();
  const mailbox = mailboxes?.find(({ id }) => id === mailboxId);

  function switchMailbox(): void {
    const { controls, paneMessageId } = mailboxStore.getState();
    controls.switchMailbox(mailboxId);
    // A switch empties the pane, but this message belongs to the new mailbox.
    mailboxStore.setState({ paneMessageId });
  }

  if (!mailbox) {
    return error ? (
      <ErrorView error={error} onRetry={() => void refetch()} />
    ) : (
      <BodySkeleton />
    );
  }
  return (
    <StatusView
      icon="people-outline"
      title={t("otherMailbox.title")}
      message={t("otherMailbox.message", { name: mailbox.ownerName })}
    >
      <Button label={t("otherMailbox.switch")} onPress={switchMailbox} />
    </StatusView>
  );
}
