import type { TFunction } from "i18next";

import type { MessageHeader } from "../../api/generated/schema";
import type { IconName } from "../../components";
import type { Formatter } from "../../i18n";
import { getDeadlineStatus } from "../../messages/deadlineStatus";
import { countDaysInTrashLeft } from "../../messages/trashRetention";
import type { Tone } from "../../theme";

export interface MessageTag {
  label: string;
  tone: Tone;
  icon: IconName;
  /** Replaces `label` for screen readers, where the icon carries meaning. */
  accessibilityLabel?: string;
}

export interface RowContext {
  t: TFunction<"messageList">;
  formatter: Formatter;
  now: number;
}

function getAppointmentTag(
  { appointmentStart }: MessageHeader,
  { t, formatter, now }: RowContext,
): MessageTag | null {
  if (!appointmentStart) return null;
  const date = formatter.formatDanishDateTime(
    appointmentStart,
    "shortWeekdayDate",
  );
  return {
    label: date,
    accessibilityLabel: t("row.appointment", { date }),
    tone: Date.parse(appointmentStart) < now ? "neutral" : "teal",
    icon: "calendar-outline",
  };
}

function getDeadlineTag(
  header: MessageHeader,
  { t, formatter, now }: RowContext,
): MessageTag | null {
  const status = getDeadlineStatus(header, now);
  if (!status || !header.replyDeadline) return null;
  const date = formatter.formatDanishDate(header.replyDeadline, "dayMonth");
  switch (status) {
    case "open":
      return {
        label: t("tag.replyBy", { date }),
        tone: "warning",
        icon: "time-outline",
      };
    case "urgent":
      return {
        label: t("tag.urgent", { date }),
        tone: "danger",
        icon: "alert-circle",
      };
    case "replied":
      return { label: t("tag.replied"), tone: "success", icon: "checkmark" };
    case "passed":
      return {
        label: t("tag.deadlinePassed"),
        tone: "neutral",
        icon: "time-outline",
      };
  }
}

function getLegalNoticeTag(
  { legalNotification }: MessageHeader,
  { t }: RowContext,
): MessageTag | null {
  if (!legalNotification) return null;
  return {
    label: t("tag.legalNotice"),
    tone: "violet",
    icon: "ribbon-outline",
  };
}

function getForwardTag(
  { forwardedBy }: MessageHeader,
  { t }: RowContext,
): MessageTag | null {
  if (!forwardedBy) return null;
  const label = t("tag.forwardedBy", { name: forwardedBy });
  return { label, tone: "neutral", icon: "arrow-redo-outline" };
}

function getDeliveryTag(
  { direction, acknowledgedAt, recipientName }: MessageHeader,
  { t }: RowContext,
): MessageTag | null {
  if (direction === "in") return null;
  if (!acknowledgedAt) {
    return { label: t("tag.sent"), tone: "primary", icon: "checkmark" };
  }
  const label = t("tag.receivedBy", { name: recipientName });
  return { label, tone: "success", icon: "checkmark-done" };
}

function getTrashTag(
  { trashedAt }: MessageHeader,
  { t, now }: RowContext,
): MessageTag | null {
  if (!trashedAt) return null;
  const count = countDaysInTrashLeft(trashedAt, now);
  return {
    label: t("tag.daysLeft", { count }),
    tone: "neutral",
    icon: "hourglass-outline",
  };
}

export function getMessageTags(
  header: MessageHeader,
  context: RowContext,
): MessageTag[] {
  return [
    getLegalNoticeTag(header, context),
    getAppointmentTag(header, context),
    getDeadlineTag(header, context),
    getForwardTag(header, context),
    getDeliveryTag(header, context),
    getTrashTag(header, context),
  ].filter((tag) => tag !== null);
}
