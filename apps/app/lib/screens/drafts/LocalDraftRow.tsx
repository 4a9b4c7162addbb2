import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAuthorities } from "../../authorities/queries";
import { Button, Text } from "../../components";
import type { SendFailure } from "../../drafts/draft";
import { showCompose } from "../../drafts/navigation";
import { canResend, sendDraft } from "../../drafts/sendDraft";
import { useDraft, useDraftManager } from "../../drafts/useDraftManager";
import { AppError } from "../../errors";
import { describeError } from "../../errors/describeError";
import { useIsOffline } from "../../query";
import { layout, spacing } from "../../theme";
import { MINUTE_MS } from "../../time/constants";
import { DraftRow } from "./DraftRow";

interface LocalDraftRowProps {
  draftId: string;
  onDelete: (subject: string) => void;
}

export function LocalDraftRow({
  draftId,
  onDelete,
}: LocalDraftRowProps): ReactElement | null {
  const { data: authorities } = useAuthorities();
  const { failure, status, ...row } = useDraft(draftId, (draft) => ({
    status: draft.status,
    failure: draft.failure,
    recipientName:
      draft.content.recipientName || draft.content.recipient.trim(),
    sector:
      authorities?.find(({ id }) => id === draft.content.recipient)?.sector ??
      null,
    subject: draft.content.subject,
    // In whole minutes, or each keystroke in the form above would render it.
    updatedAt: draft.updatedAt - (draft.updatedAt % MINUTE_MS),
  }));
  if (status === "sent" || status === "discarded") return null;

  return (
    <View>
      <DraftRow
        {...row}
        draftId={draftId}
        status={status}
        onDelete={onDelete}
      />
      {failure && <FailureDetails draftId={draftId} failure={failure} />}
    </View>
  );
}

function FailureDetails({
  draftId,
  failure,
}: {
  draftId: string;
  failure: SendFailure;
}): ReactElement {
  const { t } = useTranslation(["compose", "common"]);
  const manager = useDraftManager();
  const isOffline = useIsOffline();
  const { title, supportCode } = describeError(new AppError(failure.code));

  return (
    <View style={styles.details}>
      <Text
        variant="small"
        color="danger"
      >{`${title}\n${t("common:errorCode", { code: supportCode })}`}</Text>
      {canResend(failure) ? (
        <>
          <Button
            variant="tonal"
            size="compact"
            icon="refresh"
            label={t("unsent.resend")}
            disabled={isOffline}
            onPress={() => void sendDraft(manager, draftId)}
          />
          {isOffline && (
            <Text variant="caption" color="textSecondary">
              {t("unsent.resendOffline")}
            </Text>
          )}
        </>
      ) : (
        <Button
          variant="tonal"
          size="compact"
          icon="create-outline"
          label={t("unsent.edit")}
          onPress={() => showCompose({ draftId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.sm,
    paddingHorizontal: layout.rowPadding,
    paddingBottom: layout.rowPadding,
  },
});
