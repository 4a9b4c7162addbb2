import type { Insertable } from "kysely";

import type { Database } from "../database.js";
import type { InboxEntries } from "../generated/schema.js";
import type { StoredFile } from "./contents.js";

export async function insertInboxEntry(
  transaction: Database,
  entry: Insertable<InboxEntries>,
  files: StoredFile[],
): Promise<void> {
  const { id: entryId } = await transaction
    .insertInto("inboxEntries")
    .values(entry)
    .returning("id")
    .executeTakeFirstOrThrow();
  if (files.length === 0) return;
  const rows = files.map(
    ({ contentId, fileName, mimeType, sizeBytes }, sortOrder) => ({
      entryId,
      contentId,
      fileName,
      mimeType,
      sizeBytes,
      sortOrder,
    }),
  );
  await transaction.insertInto("inboxAttachments").values(rows).execute();
}
