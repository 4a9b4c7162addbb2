import { LIMITS } from "../api/generated/limits";
import type { MessageHeader } from "./types";

const DAY_MS = 86_400_000;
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

/** Days until the server purges the message, from 1 to the retention period. */
export function countDaysInTrashLeft(trashedAt: string, now: number): number {
  const elapsedDays = Math.floor((now - Date.parse(trashedAt)) / DAY_MS);
  return Math.max(1, LIMITS.trashRetentionDays - Math.max(0, elapsedDays));
}
