import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, RowSection, ToggleRow } from "../../components";
import { useMailboxes } from "../../mailboxes/queries";
import {
  useNotificationManager,
  useNotificationState,
} from "../../notifications/useNotificationManager";

export function NotificationSection(): ReactElement {
  const { t } = useTranslation("settings");
  const { updateSettings } = useNotificationManager();
  const { settings, permissionStatus } = useNotificationState();
  const mailboxes = useMailboxes().data ?? [];
  const isPermitted = permissionStatus === "granted";
  const isEnabled = isPermitted && settings.notificationsEnabled;
  const totalCount = mailboxes.length;
  const enabledCount = mailboxes.filter(
    ({ id }) => !settings.mutedMailboxIds.includes(id),
  ).length;

  return (
    <RowSection leading="icon" title={t("notifications.title")}>
      <ToggleRow
        icon="notifications-outline"
        title={t("notifications.newPost")}
        subtitle={t("notifications.newPostHint")}
        value={isEnabled}
        disabled={!isPermitted}
        onValueChange={(notificationsEnabled) =>
          updateSettings({ notificationsEnabled })
        }
      />
      <ToggleRow
        icon="alarm-outline"
        title={t("notifications.reminders")}
        subtitle={t("notifications.remindersHint")}
        value={isEnabled && settings.remindersEnabled}
        disabled={!isEnabled}
        onValueChange={(remindersEnabled) =>
          updateSettings({ remindersEnabled })
        }
      />
      {(totalCount > 1 || enabledCount < totalCount) && (
        <ListRow
          chevron
          icon="albums-outline"
          title={t("notifications.mailboxes")}
          value={t("notifications.mailboxCount", { enabledCount, totalCount })}
          disabled={!isEnabled}
          onPress={() => router.push("/settings/notifications")}
        />
      )}
    </RowSection>
  );
}
