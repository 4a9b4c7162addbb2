import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  FieldError,
  RowSection,
  SectionHeader,
  Text,
} from "../../../components";
import { sumSizeBytes } from "../../../drafts/attachments/attachmentLimits";
import type { DraftContent } from "../../../drafts/draft";
import { useDraft } from "../../../drafts/useDraftManager";
import { useFormatter } from "../../../i18n";
import { spacing } from "../../../theme";
import { AttachButtons } from "./AttachButtons";
import { DraftAttachmentRow } from "./DraftAttachmentRow";
import { useLimitTexts } from "./useLimitTexts";

interface AttachmentsSectionProps {
  draftId: string;
  isReadOnly: boolean;
  isAddingFiles: boolean;
  onAddingFilesChange: (isAddingFiles: boolean) => void;
}

export function AttachmentsSection({
  draftId,
  isReadOnly,
  isAddingFiles,
  onAddingFilesChange,
}: AttachmentsSectionProps): ReactElement {
  const { t } = useTranslation("compose");
  const { formatMegabytes } = useFormatter();
  const limits = useLimitTexts();
  const attachments = useDraft(draftId, (draft) => draft.attachments);
  const isRefused = useDraft(draftId, ({ failure }) =>
    failure?.fieldErrors.some(({ field }) => field === "attachmentIds"),
  );
  const canAttach =
    useWatch<DraftContent, "recipientType">({ name: "recipientType" }) ===
    "authority";
  const hasFiles = attachments.length > 0;
  const totals = t("attachments.totals", {
    ...limits,
    fileCount: attachments.length,
    size: formatMegabytes(sumSizeBytes(attachments)),
  });

  return (
    <View>
      {(canAttach || hasFiles) && (
        <SectionHeader
          title={t("attachments.title")}
          detail={hasFiles ? totals : undefined}
        />
      )}
      <View style={styles.content}>
        <RowSection leading="tile">
          {attachments.map((attachment) => (
            <DraftAttachmentRow
              key={attachment.id}
              draftId={draftId}
              attachment={attachment}
              isReadOnly={isReadOnly}
            />
          ))}
        </RowSection>
        <FieldError
          message={isRefused ? t("errors.attachments", limits) : undefined}
        />
        {canAttach && (
          <AttachButtons
            draftId={draftId}
            disabled={isReadOnly || isAddingFiles}
            onAddingFilesChange={onAddingFilesChange}
          />
        )}
        {!(canAttach && hasFiles) && (
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {canAttach ? t("attachments.hint", limits) : t("forward.filesNote")}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
});
