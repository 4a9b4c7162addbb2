import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog, RowSection, useToast } from "../../components";
import { discardDraft, discardServerDraft } from "../../drafts/editDraft";
import { useDraftManager } from "../../drafts/useDraftManager";
import {
  useLocalDraftIds,
  useServerOnlyDrafts,
} from "../../drafts/useUnsentDrafts";
import { DraftRow } from "./DraftRow";
import { LocalDraftRow } from "./LocalDraftRow";

interface Deletion {
  subject: string;
  discard: () => void;
}

/** The top of Sent: drafts, and messages that are sending or have failed. */
export function DraftsSection(): ReactElement | null {
  const { t } = useTranslation(["compose", "common"]);
  const { showToast } = useToast();
  const manager = useDraftManager();
  const localDraftIds = useLocalDraftIds();
  const serverDrafts = useServerOnlyDrafts();
  const [deletion, setDeletion] = useState<Deletion | null>(null);

  function confirmDeletion(): void {
    deletion?.discard();
    setDeletion(null);
    showToast({ message: t("toast.discarded") });
  }

  const rows = [
    ...localDraftIds.map((id) => (
      <LocalDraftRow
        key={id}
        draftId={id}
        onDelete={(subject) =>
          setDeletion({ subject, discard: () => discardDraft(manager, id) })
        }
      />
    )),
    ...serverDrafts.map((header) => (
      <DraftRow
        key={header.id}
        draftId={header.id}
        status="draft"
        recipientName={header.recipientName}
        sector={header.sector}
        subject={header.subject}
        updatedAt={header.receivedAt}
        onDelete={(subject) =>
          setDeletion({
            subject,
            discard: () => discardServerDraft(manager, header),
          })
        }
      />
    )),
  ];
  if (rows.length === 0) return null;

  return (
    <View>
      <RowSection title={t("unsent.title")} leading="tile">
        {rows}
      </RowSection>
      <ConfirmDialog
        visible={deletion !== null}
        onClose={() => setDeletion(null)}
        icon="trash-outline"
        title={t("unsent.deleteTitle")}
        message={t("unsent.deleteMessage", { subject: deletion?.subject })}
        confirmLabel={t("common:delete")}
        onConfirm={confirmDeletion}
        destructive
      />
    </View>
  );
}
