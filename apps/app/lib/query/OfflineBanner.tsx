import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../components";
import { useFormatter } from "../i18n";
import { useServices } from "../platform/ServicesProvider";
import { useIsOffline } from "./useIsOffline";

interface OfflineBannerProps {
  /** The `dataUpdatedAt` of the query on screen. */
  savedAt?: number;
  /** Replaces the sentence about saved post. */
  message?: string;
}

/** Renders nothing while the app is online. */
export function OfflineBanner({
  savedAt,
  message,
}: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation("session");
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  if (!useIsOffline()) return null;

  function describeSavedPost(): string {
    if (!savedAt) return t("offline.saved");
    const date = formatDate(savedAt, "dayMonthYear");
    const isToday = date === formatDate(clock.getWallTime(), "dayMonthYear");
    return isToday
      ? t("offline.savedAt", { time: formatDate(savedAt, "time") })
      : t("offline.savedOn", { date });
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t("offline.title")}
      message={message ?? describeSavedPost()}
    />
  );
}
