import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Folder } from "../../api/generated/schema";
import {
  ConfirmDialog,
  IconButton,
  Sheet,
  SheetRow,
  useToast,
} from "../../components";
import { useErrorToast } from "../../errors";
import { FolderNameDialog } from "../../folders/FolderNameDialog";
import { useFolderActions } from "../../folders/useFolderActions";

interface EditFolderButtonProps {
  folder: Folder;
  variant: "plain" | "surface";
}

/** Opens the menu that renames or deletes a custom folder. */
export function EditFolderButton({
  folder: { id, name },
  variant,
}: EditFolderButtonProps): ReactElement {
  const { t } = useTranslation("folders");
  const { showToast } = useToast();
  const showError = useErrorToast();
  const { renameFolder, deleteFolder } = useFolderActions();
  const [step, setStep] = useState<"menu" | "rename" | "delete" | null>(null);
  const closePrompt = (): void => setStep(null);

  const deletion = useMutation({
    mutationFn: () => deleteFolder(id),
    onSuccess: (count) =>
      showToast({
        message:
          count > 0
            ? t("toast.deletedAndMoved", { count })
            : t("toast.deleted"),
      }),
    onError: (error) => showError(error, () => setStep("delete")),
    onSettled: closePrompt,
  });

  async function submitName(newName: string): Promise<void> {
    await renameFolder(id, newName);
    showToast({ message: t("toast.renamed", { name: newName }) });
  }

  return (
    <>
      <IconButton
        variant={variant}
        icon="ellipsis-horizontal"
        label={t("edit", { name })}
        onPress={() => setStep("menu")}
      />
      <Sheet visible={step === "menu"} title={name} onClose={closePrompt}>
        <View>
          <SheetRow
            icon="create-outline"
            title={t("rename")}
            onPress={() => setStep("rename")}
          />
          <SheetRow
            tone="danger"
            icon="trash-outline"
            title={t("delete")}
            onPress={() => setStep("delete")}
          />
        </View>
      </Sheet>
      {step === "rename" && (
        <FolderNameDialog
          title={t("renameTitle")}
          submitLabel={t("rename")}
          initialName={name}
          onSubmit={submitName}
          onClose={closePrompt}
        />
      )}
      <ConfirmDialog
        destructive
        visible={step === "delete"}
        icon="trash-outline"
        title={t("deleteTitle", { name })}
        message={t("deleteMessage")}
        confirmLabel={t("delete")}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onClose={closePrompt}
      />
    </>
  );
}
