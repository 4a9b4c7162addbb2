import type { MessageHeader } from "../messages/types";
import { foldText, splitSearchWords } from "../text/folding";

/** The header part of the server's search: every word is in the subject or the correspondent's name. */
export function searchCachedHeaders(
  headers: MessageHeader[],
  query: string,
): MessageHeader[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];
  return headers.filter(({ subject, direction, senderName, recipientName }) => {
    const text = foldText(
      `${subject} ${direction === "in" ? senderName : recipientName}`,
    );
    return words.every((word) => text.includes(word));
  });
}
