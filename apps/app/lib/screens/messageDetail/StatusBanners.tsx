import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MessageHeader } from "../../api/generated/schema";
import { Banner } from "../../components";
import { useFormatter } from "../../i18n";
import { ReadOnlyBanner } from "../../mailboxes/ReadOnlyBanner";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { countDaysInTrashLeft } from "../../messages/trashRetention";
import { useCurrentTime } from "../../time/useCurrentTime";
import { DeadlineBanner } from "./DeadlineBanner";

export function StatusBanners({
  header,
}: {
  header: MessageHeader;
}): ReactElement {
  const { t } = useTranslation("messageDetail");
  const { formatDanishDateTime } = useFormatter();
  const canWrite = useCanWrite();
  const now = useCurrentTime();
  const { legalNotification, servedAt, openedAt, trashedAt } = header;

  function describeService(): string {
    if (servedAt) {
      return t("legalNotice.served", {
        date: formatDanishDateTime(servedAt, "dayMonthYear"),
      });
    }
    if (!canWrite) return t("legalNotice.notServedByDelegate");
    return t(openedAt ? "legalNotice.recording" : "legalNotice.notServed");
  }

  return (
    <>
      <ReadOnlyBanner />
      {trashedAt && (
        <Banner
          tone="warning"
          icon="trash-outline"
          title={t("trash.title")}
          message={t("trash.daysLeft", {
            count: countDaysInTrashLeft(trashedAt, now),
          })}
        />
      )}
      {legalNotification && (
        <Banner
          tone="violet"
          icon="ribbon-outline"
          title={t("legalNotice.bannerTitle")}
          message={describeService()}
        />
      )}
      <DeadlineBanner header={header} />
    </>
  );
}
