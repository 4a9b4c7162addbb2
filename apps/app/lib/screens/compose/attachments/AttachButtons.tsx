import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "../../../components";
import type { Refusal } from "../../../drafts/attachments/attachmentLimits";
import { addAttachments } from "../../../drafts/attachments/editAttachments";
import { useDraftManager } from "../../../drafts/useDraftManager";
import { toAppError, useErrorToast } from "../../../errors";
import { PermissionDeniedDialog } from "../../../links/PermissionDeniedDialog";
import { useServices } from "../../../platform/ServicesProvider";
import { spacing } from "../../../theme";
import { RefusalDialog } from "./RefusalDialog";

const SOURCES = [
  { name: "files", icon: "document-outline", picker: "pickFiles" },
  { name: "photos", icon: "image-outline", picker: "pickPhotos" },
  { name: "camera", icon: "camera-outline", picker: "takePhoto" },
] as const;

type Source = (typeof SOURCES)[number];

interface AttachButtonsProps {
  draftId: string;
  disabled: boolean;
  onAddingFilesChange: (isAddingFiles: boolean) => void;
}

export function AttachButtons({
  draftId,
  disabled,
  onAddingFilesChange,
}: AttachButtonsProps): ReactElement {
  const { t } = useTranslation("compose");
  const { pickers } = useServices();
  const manager = useDraftManager();
  const showError = useErrorToast();
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function attachFrom(source: Source): Promise<void> {
    Keyboard.dismiss();
    onAddingFilesChange(true);
    try {
      const result = await pickers[source.picker]();
      setIsCameraDenied(result.status === "denied");
      if (result.status === "picked") {
        setRefusals(await addAttachments(manager, draftId, result.files));
      }
    } catch (error) {
      showError(
        toAppError(error, "picker_failed"),
        () => void attachFrom(source),
      );
    } finally {
      onAddingFilesChange(false);
    }
  }

  return (
    <View style={styles.buttons}>
      {SOURCES.map((source) => (
        <Button
          key={source.name}
          variant="tonal"
          size="compact"
          icon={source.icon}
          label={t(`attachments.${source.name}`)}
          aria-label={t(`attachments.${source.name}Label`)}
          disabled={disabled}
          onPress={() => void attachFrom(source)}
          style={styles.button}
        />
      ))}
      <RefusalDialog refusals={refusals} onClose={() => setRefusals([])} />
      <PermissionDeniedDialog
        visible={isCameraDenied}
        onClose={() => setIsCameraDenied(false)}
        icon="camera-outline"
        title={t("cameraDenied.title")}
        message={t("cameraDenied.message")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1 },
});
