import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { ErrorBanner, isConnectionError, useErrorToast } from "../../errors";
import { useLinks } from "../../links/useLinks";
import {
  useNotificationManager,
  useNotificationState,
} from "../../notifications/useNotificationManager";
import { OfflineBanner } from "../../query";

/** Says why notifications may not arrive as the toggles promise. */
export function NotificationStatusBanner(): ReactElement | null {
  const { t } = useTranslation(["settings", "session", "common"]);
  const { openSystemSettings } = useLinks();
  const showError = useErrorToast();
  const manager = useNotificationManager();
  const { permissionStatus, registrationError } = useNotificationState();

  if (permissionStatus === "denied" || permissionStatus === "undetermined") {
    const action =
      permissionStatus === "denied"
        ? {
            label: t("common:openSettings"),
            onPress: openSystemSettings,
          }
        : {
            label: t("session:notifications.enable"),
            onPress: () => void manager.requestPermission().catch(showError),
          };
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={t("notifications.offTitle")}
        message={t("notifications.offMessage")}
        action={action}
      />
    );
  }
  if (!registrationError) return null;
  if (isConnectionError(registrationError)) {
    return <OfflineBanner message={t("notifications.notSaved")} />;
  }
  return (
    <ErrorBanner error={registrationError} onRetry={manager.registerDevice} />
  );
}
