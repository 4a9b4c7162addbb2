import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { SENT_FOLDER_ROUTE } from "../../drafts/navigation";
import { useLocalDraftIds } from "../../drafts/useUnsentDrafts";

export function FailedMessageBanner(): ReactElement | null {
  const { t } = useTranslation("compose");
  const failedCount = useLocalDraftIds("failed").length;
  if (failedCount === 0) return null;

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t("unsent.banner", { count: failedCount })}
      message={t("unsent.bannerAction")}
      onPress={() => router.navigate(SENT_FOLDER_ROUTE, { withAnchor: true })}
    />
  );
}
