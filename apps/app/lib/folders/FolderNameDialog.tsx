import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../api/generated/limits";
import { Button, Dialog, TextField } from "../components";
import { type AppError, ErrorBanner, toAppError } from "../errors";
import { FOLDER_NAME_ERRORS, folderNameSchema } from "./folderNameSchema";

interface FolderNameDialogProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onSubmit: (name: string) => Promise<void>;
  onClose: () => void;
}

export function FolderNameDialog({
  title,
  submitLabel,
  initialName = "",
  onSubmit,
  onClose,
}: FolderNameDialogProps): ReactElement {
  const { t } = useTranslation(["folders", "common"]);
  const [requestError, setRequestError] = useState<AppError | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { name: initialName },
    resolver: zodResolver(folderNameSchema),
  });
  const { field, fieldState } = useController({ control, name: "name" });
  const { value, onChange } = field;

  const submitForm = handleSubmit(async ({ name }) => {
    setRequestError(null);
    try {
      await onSubmit(name);
      onClose();
    } catch (cause) {
      const error = toAppError(cause);
      const fieldError = error.problem?.fieldErrors?.[0];
      if (fieldError) setError("name", { message: fieldError.code });
      else setRequestError(error);
    }
  });

  const errorCode = FOLDER_NAME_ERRORS.find(
    (code) => code === fieldState.error?.message,
  );
  const limits = {
    maxCharacters: LIMITS.folderNameMaxCharacters,
    maxCount: LIMITS.folderMaxCount,
  };

  return (
    <Dialog
      visible
      scrollsActions
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button
            label={submitLabel}
            loading={formState.isSubmitting}
            onPress={() => void submitForm()}
          />
          <Button
            variant="tonal"
            label={t("common:cancel")}
            onPress={onClose}
          />
        </>
      }
    >
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        label={t("name.label")}
        value={value}
        error={errorCode && t(`name.${errorCode}`, limits)}
        onChangeText={onChange}
        onSubmitEditing={
          formState.isSubmitting ? undefined : () => void submitForm()
        }
      />
      {requestError && (
        <ErrorBanner error={requestError} onRetry={() => void submitForm()} />
      )}
    </Dialog>
  );
}
