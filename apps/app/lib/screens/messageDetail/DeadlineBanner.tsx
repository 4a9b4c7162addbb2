import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components";
import { useFormatter } from "../../i18n";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { useCurrentTime } from "../../messageList/useCurrentTime";
import { getDeadlineStatus } from "../../messages/deadlineStatus";
import type { MessageHeader } from "../../messages/types";

interface DeadlineBannerProps {
  header: Pick<MessageHeader, "replyDeadline" | "repliedAt" | "replyAllowed">;
}

export function DeadlineBanner({
  header,
}: DeadlineBannerProps): ReactElement | null {
  const { t } = useTranslation("messageDetail");
  const { formatDanishDateTime } = useFormatter();
  const canReply = useCanWrite() && header.replyAllowed;
  const status = getDeadlineStatus(header, useCurrentTime());
  if (!status || !header.replyDeadline) return null;
  const date = formatDanishDateTime(header.replyDeadline, "longWeekdayDate");

  switch (status) {
    case "open":
      return (
        <Banner
          tone="warning"
          icon="time-outline"
          message={t("deadline.open", { date })}
        />
      );
    case "urgent":
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t("deadline.urgent")}
          message={t("deadline.open", { date })}
        />
      );
    case "replied":
      return (
        <Banner
          tone="success"
          icon="checkmark"
          title={t("deadline.replied")}
          message={t("deadline.isDue", { date })}
        />
      );
    case "passed":
      return (
        <Banner
          tone="warning"
          icon="time-outline"
          title={t("deadline.passed")}
          message={t(canReply ? "deadline.wasDueCanReply" : "deadline.wasDue", {
            date,
          })}
        />
      );
  }
}
