import type { MessageHeader } from "../api/generated/schema";
import { DAY_MS } from "../time/constants";

const URGENT_PERIOD_MS = 2 * DAY_MS;

type DeadlineStatus = "open" | "urgent" | "replied" | "passed";

export function getDeadlineStatus(
  {
    replyDeadline,
    repliedAt,
  }: Pick<MessageHeader, "replyDeadline" | "repliedAt">,
  now: number,
): DeadlineStatus | null {
  if (!replyDeadline) return null;
  if (repliedAt) return "replied";
  const remainingMs = Date.parse(replyDeadline) - now;
  if (remainingMs < 0) return "passed";
  return remainingMs <= URGENT_PERIOD_MS ? "urgent" : "open";
}
