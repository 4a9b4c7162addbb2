import { type RawBuilder, sql } from "kysely";

import type { SystemFolderKind } from "../../api/folders/schemas.js";
import type { MessageQuery } from "../../api/messages/requestSchemas.js";
import type { MessageHeader } from "../../api/messages/schemas.js";
import type { Viewer } from "../../auth/access.js";
import type { Database } from "../database.js";

/** A message's position in the order of every list. */
export interface SortKey {
  isDraft: boolean;
  receivedAt: Date;
  sequenceNumber: string;
}

export type SortedHeader = MessageHeader & Pick<SortKey, "sequenceNumber">;

export interface PageRequest {
  /** A folder's id, or a system folder's kind. */
  folder: string | SystemFolderKind | undefined;
  filter: MessageQuery["filter"];
  after: SortKey | undefined;
  limit: number;
}

/** A view with read access counts for that viewer alone. */
export function selectOpenedAt(viewer: Viewer): RawBuilder<Date | null> {
  if (viewer.accessLevel === "full") return sql`messages.opened_at`;
  return sql`least(messages.opened_at, (select viewed_at from message_views
    where message_views.message_id = messages.id and user_id = ${viewer.userId}))`;
}

/** The columns of a MessageHeader, as `viewer` sees it. */
export function selectHeaderColumns(viewer: Viewer): RawBuilder<unknown> {
  return sql`messages.id, messages.mailbox_id, folder_id, thread_id, direction,
    case when is_draft then 'draft' when direction = 'out' then 'sent' else 'received' end as status,
    case when direction = 'in' then authority_id else messages.mailbox_id::text end as sender_id,
    sender_name, recipient_name, sector, subject, messages.received_at,
    ${selectOpenedAt(viewer)} as opened_at, flagged, has_attachments,
    reply_allowed, reply_deadline, replied_at, appointment_id, appointment_start,
    legal_notification, case when legal_notification then opened_at end as served_at,
    forwarded_by, acknowledged_at, trashed_at, restore_folder_id`;
}

export function matchesFilter(
  viewer: Viewer,
  filter: PageRequest["filter"],
): RawBuilder<boolean> {
  if (filter === "all") return sql`true`;
  if (filter === "flagged") return sql`flagged`;
  // The first condition selects the partial index.
  return sql`opened_at is null and ${selectOpenedAt(viewer)} is null`;
}

export function isInFolder(
  viewer: Viewer,
  folder: PageRequest["folder"],
): RawBuilder<boolean> {
  if (folder === undefined) return sql`true`;
  return sql`folder_id = (select id from folders
    where mailbox_id = ${viewer.mailboxId} and ${folder} in (id::text, kind::text))`;
}

/**
 * The subquery hides the number from the planner. Knowing that a page holds an
 * average folder whole, it would read and sort all of a large one too.
 */
export function limitPage({ limit }: PageRequest): RawBuilder<unknown> {
  return sql`limit (select ${limit}::integer)`;
}

export async function selectHeaderPage(
  db: Database,
  viewer: Viewer,
  page: PageRequest,
): Promise<SortedHeader[]> {
  const { after } = page;
  const isAfterCursor = after
    ? sql`(is_draft, received_at, sequence_number) < (${after.isDraft}, ${after.receivedAt}, ${after.sequenceNumber})`
    : sql`true`;
  const { rows } = await sql<SortedHeader>`
    select ${selectHeaderColumns(viewer)}, sequence_number from messages
    where ${isInFolder(viewer, page.folder ?? "inbox")} and ${matchesFilter(viewer, page.filter)}
      and (not is_draft or author_user_id = ${viewer.userId}) and ${isAfterCursor}
    order by is_draft desc, received_at desc, sequence_number desc
    ${limitPage(page)}`.execute(db);
  return rows;
}

/** Those of `messageIds` that are in the viewer's mailbox, drafts excepted. */
export async function selectHeaders(
  db: Database,
  viewer: Viewer,
  messageIds: string[],
): Promise<MessageHeader[]> {
  const { rows } = await sql<MessageHeader>`
    select ${selectHeaderColumns(viewer)} from messages
    where id = any(${messageIds}) and mailbox_id = ${viewer.mailboxId} and not is_draft`.execute(
    db,
  );
  return rows;
}
