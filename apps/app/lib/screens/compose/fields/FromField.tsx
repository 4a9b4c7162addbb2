import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Divider } from "../../../components";
import { moveDraft } from "../../../drafts/editDraft";
import { useDraft, useDraftManager } from "../../../drafts/useDraftManager";
import { useWritableMailboxes } from "../../../drafts/useWritableMailboxes";
import { ChoiceSheet } from "./ChoiceSheet";
import { FieldRow } from "./FieldRow";
import { usePicker } from "./usePicker";

interface FromFieldProps {
  draftId: string;
  isReadOnly: boolean;
}

/** Renders nothing for a user who can write from one mailbox only. */
export function FromField({
  draftId,
  isReadOnly,
}: FromFieldProps): ReactElement | null {
  const { t } = useTranslation("compose");
  const manager = useDraftManager();
  const mailboxes = useWritableMailboxes() ?? [];
  const mailboxId = useDraft(draftId, (draft) => draft.mailboxId);
  // Another mailbox means another message id, which could send it twice.
  const mayBeSent = useDraft(draftId, (draft) => draft.hasUnconfirmedSend);
  const picker = usePicker();
  const mailbox = mailboxes.find(({ id }) => id === mailboxId);
  if (!mailbox || mailboxes.length < 2) return null;

  return (
    <>
      <FieldRow
        label={t("fields.from")}
        value={mailbox.ownerName}
        onPress={isReadOnly || mayBeSent ? undefined : picker.open}
      />
      <Divider inset="text" />
      <ChoiceSheet
        visible={picker.isOpen}
        onClose={picker.close}
        title={t("fromSheetTitle")}
        choices={mailboxes.map(({ id, ownerName }) => ({
          value: id,
          label: ownerName,
        }))}
        selectedValue={mailboxId}
        onSelect={(id) => void moveDraft(manager, draftId, id)}
      />
    </>
  );
}
