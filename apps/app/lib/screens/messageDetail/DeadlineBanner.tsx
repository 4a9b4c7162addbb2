import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MessageHeader } from "../../api/generated/schema";
import { Banner } from "../../components";
import { selectDateStyle, useFormatter } from "../../i18n";
import { useCanWrite } from "../../mailboxes/useActiveMailbox";
import { getDeadlineStatus } from "../../messages/deadlineStatus";
import { useCurrentTime } from "../../time/useCurrentTime";

const APPEARANCES = {
  open: { tone: "warning", icon: "time-outline" },
  urgent: { tone: "danger", icon: "alert-circle" },
  replied: { tone: "success", icon: "checkmark" },
  passed: { tone: "warning", icon: "time-outline" },
} as const;

const MESSAGE_KEYS = {
  open: "open",
  urgent: "open",
  replied: "isDue",
  passed: "wasDue",
} as const;

interface DeadlineBannerProps {
  header: Pick<MessageHeader, "replyDeadline" | "repliedAt" | "replyAllowed">;
}

export function DeadlineBanner({
  header,
}: DeadlineBannerProps): ReactElement | null {
  const { t } = useTranslation("messageDetail");
  const { formatDanishDateTime } = useFormatter();
  const canReply = useCanWrite() && header.replyAllowed;
  const now = useCurrentTime();
  const status = getDeadlineStatus(header, now);
  if (!status || !header.replyDeadline) return null;
  const date = formatDanishDateTime(
    header.replyDeadline,
    selectDateStyle("longWeekdayDate", header.replyDeadline, now),
  );

  const messageKey =
    status === "passed" && canReply ? "wasDueCanReply" : MESSAGE_KEYS[status];

  return (
    <Banner
      {...APPEARANCES[status]}
      title={status === "open" ? undefined : t(`deadline.${status}`)}
      message={t(`deadline.${messageKey}`, { date })}
    />
  );
}
