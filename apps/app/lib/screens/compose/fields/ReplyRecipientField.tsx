import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { DraftContent } from "../../../drafts/draft";
import { useMessage } from "../../../messages/queries";
import { FieldRow } from "./FieldRow";
import { useRecipientError } from "./useRecipientError";

export function ReplyRecipientField({
  originalId,
}: {
  originalId: string;
}): ReactElement {
  const { t } = useTranslation("compose");
  const name = useWatch<DraftContent, "recipientName">({
    name: "recipientName",
  });
  const topic = useMessage(originalId).data?.topic;
  const error = useRecipientError();
  return (
    <FieldRow
      label={t("fields.to")}
      value={topic ? `${name} · ${topic}` : name}
      error={error}
    />
  );
}
