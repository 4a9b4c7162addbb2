import { systemFolderKindSchema } from "../api/folders/schemas.js";
import type { MessageQuery } from "../api/messages/requestSchemas.js";
import type { MessageHeader } from "../api/messages/schemas.js";
import type { Viewer } from "../auth/access.js";
import type { Database } from "../db/database.js";
import {
  type PageRequest,
  selectHeaderPage,
  type SortedHeader,
} from "../db/repositories/messageHeaders.js";
import { selectSearchHits } from "../db/repositories/messageSearch.js";
import { getFolder } from "../folders/folders.js";
import { splitSearchWords } from "../text/folding.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { createExcerpt } from "./excerpt.js";

interface MessagePage {
  items: MessageHeader[];
  nextCursor: string | null;
}

async function searchMessages(
  db: Database,
  viewer: Viewer,
  page: PageRequest,
  words: string[],
): Promise<SortedHeader[]> {
  const hits = await selectSearchHits(db, viewer, { ...page, words });
  return hits.map(({ matchedLine, ...header }) => {
    // Reading a legal notice counts as service, so none of its text shows before.
    const awaitsService = header.legalNotification && !header.servedAt;
    if (!matchedLine || awaitsService) return header;
    return { ...header, excerpt: createExcerpt(matchedLine, words) };
  });
}

export async function listMessages(
  db: Database,
  viewer: Viewer,
  query: MessageQuery,
): Promise<MessagePage> {
  const { folder, filter, cursor, limit } = query;
  if (folder && !systemFolderKindSchema.safeParse(folder).success) {
    await getFolder(db, viewer.mailboxId, folder);
  }

  // The extra row tells whether another page follows.
  const page = {
    folder,
    filter,
    after: cursor ? decodeCursor(cursor) : undefined,
    limit: limit + 1,
  };
  const words = splitSearchWords(query.q ?? "");
  const rows =
    words.length > 0
      ? await searchMessages(db, viewer, page, words)
      : await selectHeaderPage(db, viewer, page);

  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ sequenceNumber, ...header }) => header),
    nextCursor: lastRow ? encodeCursor(lastRow) : null,
  };
}
