import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../Button";
import { Dialog, type DialogProps } from "./Dialog";

interface ConfirmDialogProps extends Omit<DialogProps, "actions"> {
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  cancelLabel,
  destructive = false,
  loading,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      tone={destructive ? "danger" : "primary"}
      {...dialogProps}
      actions={
        <>
          <Button
            variant={destructive ? "danger" : "primary"}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
          <Button
            variant="tonal"
            label={cancelLabel ?? t("cancel")}
            onPress={dialogProps.onClose}
          />
        </>
      }
    />
  );
}
