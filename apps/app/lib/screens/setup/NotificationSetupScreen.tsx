import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../platform/ServicesProvider";
import { OptionalStepScreen } from "./OptionalStepScreen";

export function NotificationSetupScreen(): ReactElement {
  const { t } = useTranslation("session");
  const { push } = useServices();

  async function requestPermission(): Promise<boolean> {
    await push.requestPermission();
    // The app works without the permission, so a denial also ends the step.
    return true;
  }

  return (
    <OptionalStepScreen
      step="notificationSetup"
      icon="notifications-outline"
      title={t("notifications.title")}
      message={t("notifications.message")}
      acceptLabel={t("notifications.enable")}
      onAccept={requestPermission}
    />
  );
}
