import type { MessageHeader } from "../api/generated/schema";
import { filterByWords } from "../text/filterByWords";

/** The header part of the server's search: every word is in the subject or the correspondent's name. */
export function searchCachedHeaders(
  headers: MessageHeader[],
  query: string,
): MessageHeader[] {
  if (query.trim() === "") return [];
  return filterByWords(headers, query, (header) => {
    const { subject, direction, senderName, recipientName } = header;
    return `${subject} ${direction === "in" ? senderName : recipientName}`;
  });
}
