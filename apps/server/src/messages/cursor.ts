import type {
  SortedHeader,
  SortKey,
} from "../db/repositories/messageHeaders.js";
import { createFieldError } from "../errors/ApiError.js";

export function encodeCursor({
  status,
  receivedAt,
  sequenceNumber,
}: SortedHeader): string {
  return [
    status === "draft" ? 1 : 0,
    receivedAt.getTime(),
    sequenceNumber,
  ].join("-");
}

export function decodeCursor(cursor: string): SortKey {
  const [, draftFlag, time, sequenceNumber] =
    /^([01])-(\d{1,14})-(\d{1,18})$/.exec(cursor) ?? [];
  if (!sequenceNumber) {
    throw createFieldError(
      "cursor",
      "invalid",
      "must be the nextCursor of an earlier page",
    );
  }
  return {
    isDraft: draftFlag === "1",
    receivedAt: new Date(Number(time)),
    sequenceNumber,
  };
}
