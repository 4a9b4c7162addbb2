import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MessageHeader } from "../../api/generated/schema";
import { ActionBar, ActionBarButton, Button } from "../../components";
import { showCompose } from "../../drafts/navigation";
import { MoveSheet } from "../../folders/MoveSheet";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { PurgeDialog } from "../../messages/PurgeDialog";
import { useMessageActions } from "../../messages/useMessageActions";
import { FlagButton } from "./FlagButton";

interface MessageActionBarProps {
  header: MessageHeader;
  hasFlagButton: boolean;
  /** Called when the message leaves its folder. */
  onClose: () => void;
}

export function MessageActionBar({
  header,
  hasFlagButton,
  onClose,
}: MessageActionBarProps): ReactElement | null {
  const { t } = useTranslation(["messageDetail", "messageList"]);
  const canWrite = useCanWrite();
  const { trashMessages, restoreMessages } = useMessageActions();
  const [overlay, setOverlay] = useState<"move" | "purge" | null>(null);
  const flagButton = hasFlagButton && (
    <FlagButton header={header} placement="actionBar" />
  );
  if (!canWrite) return flagButton ? <ActionBar>{flagButton}</ActionBar> : null;

  const { id, trashedAt, replyAllowed, direction } = header;
  const closeOverlay = (): void => setOverlay(null);

  function trashMessage(): void {
    trashMessages([header]);
    onClose();
  }

  function renderPrimaryAction(): ReactElement | undefined {
    if (trashedAt) {
      return (
        <Button
          icon="refresh"
          label={t("messageList:action.restore")}
          onPress={() => restoreMessages([header])}
        />
      );
    }
    if (!replyAllowed || direction === "out") return undefined;
    return (
      <Button
        icon="arrow-undo"
        label={t("action.reply")}
        onPress={() => showCompose({ replyToId: id })}
      />
    );
  }

  return (
    <>
      <ActionBar primaryAction={renderPrimaryAction()}>
        {flagButton}
        {!trashedAt && (
          <ActionBarButton
            icon="arrow-redo-outline"
            label={t("action.forward")}
            onPress={() => showCompose({ forwardOfId: id })}
          />
        )}
        <ActionBarButton
          icon="folder-outline"
          label={t("messageList:action.move")}
          onPress={() => setOverlay("move")}
        />
        {trashedAt ? (
          <ActionBarButton
            icon="trash-outline"
            iconColor="danger"
            label={t("messageList:action.purge")}
            onPress={() => setOverlay("purge")}
          />
        ) : (
          <ActionBarButton
            icon="trash-outline"
            label={t("messageList:action.trash")}
            onPress={trashMessage}
          />
        )}
      </ActionBar>
      <MoveSheet
        messages={overlay === "move" ? [header] : null}
        onClose={closeOverlay}
        onMoved={onClose}
      />
      <PurgeDialog
        messages={overlay === "purge" ? [header] : null}
        onClose={closeOverlay}
        onPurged={onClose}
      />
    </>
  );
}
