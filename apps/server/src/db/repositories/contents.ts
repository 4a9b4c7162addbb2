// The one module that knows how attachment bytes are stored.
import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import { BYTES_PER_MEGABYTE } from "../../limits.js";
import type { Database } from "../database.js";

const CHUNK_BYTES = BYTES_PER_MEGABYTE;
// The driver holds several copies of what it reads, so a read takes part of a
// chunk, and in base64, which is a third smaller than the default hex.
const READ_BYTES = CHUNK_BYTES / 16;

export interface StoredFile {
  contentId: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** Returns the content id. Pass the transaction that adds the first reference. */
export async function insertContent(
  db: Database,
  bytes: Buffer,
): Promise<string> {
  const contentId = randomUUID();
  // Most files are one chunk, and take one statement.
  await sql`
    with content as (insert into contents (id) values (${contentId}))
    insert into content_chunks (content_id, chunk_index, data)
    values (${contentId}, 0, ${bytes.subarray(0, CHUNK_BYTES)})`.execute(db);
  for (let offset = CHUNK_BYTES; offset < bytes.length; offset += CHUNK_BYTES) {
    const data = bytes.subarray(offset, offset + CHUNK_BYTES);
    await db
      .insertInto("contentChunks")
      .values({ contentId, chunkIndex: offset / CHUNK_BYTES, data })
      .execute();
  }
  return contentId;
}

async function readSlice(
  db: Database,
  contentId: string,
  offset: number,
  sliceBytes: number,
): Promise<Buffer> {
  const position = (offset % CHUNK_BYTES) + 1;
  const { data } = await db
    .selectFrom("contentChunks")
    .select(
      sql<string>`encode(substr(data, ${position}, ${sliceBytes}), 'base64')`.as(
        "data",
      ),
    )
    .where("contentId", "=", contentId)
    .where("chunkIndex", "=", Math.floor(offset / CHUNK_BYTES))
    .executeTakeFirstOrThrow();
  return Buffer.from(data, "base64");
}

/** Holds a connection only during each read, so a slow client blocks no one. */
export async function* readContent(
  db: Database,
  { contentId, sizeBytes }: Pick<StoredFile, "contentId" | "sizeBytes">,
  sliceBytes = READ_BYTES,
): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < sizeBytes; offset += sliceBytes) {
    yield await readSlice(db, contentId, offset, sliceBytes);
  }
}

export async function readWholeContent(
  db: Database,
  file: StoredFile,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of readContent(db, file, CHUNK_BYTES)) {
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/**
 * Deletes those of `contentIds` that nothing refers to. The lock comes first,
 * so that of two transactions that each remove a reference, the later one sees
 * both removals. `for update` would deadlock with a forward of the same files.
 */
export async function deleteUnusedContents(
  transaction: Database,
  contentIds: string[],
): Promise<void> {
  await sql`select from contents where id = any(${contentIds}) order by id for no key update`.execute(
    transaction,
  );
  await sql`
    delete from contents where id = any(${contentIds})
      and not exists (select from attachments where content_id = contents.id)
      and not exists (select from inbox_attachments where content_id = contents.id)`.execute(
    transaction,
  );
}
