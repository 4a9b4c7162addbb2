import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog, type IconName } from "../components";
import { useLinks } from "./useLinks";

interface PermissionDeniedDialogProps {
  visible: boolean;
  icon: IconName;
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains a denied permission, and links to the system settings. */
export function PermissionDeniedDialog(
  props: PermissionDeniedDialogProps,
): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinks();

  function handleConfirm(): void {
    props.onClose();
    openSystemSettings();
  }

  return (
    <ConfirmDialog
      {...props}
      confirmLabel={t("openSettings")}
      onConfirm={handleConfirm}
    />
  );
}
