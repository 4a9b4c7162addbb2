import { sql } from "kysely";

import type {
  MessageHeader,
  UpcomingItem,
} from "../../api/messages/schemas.js";
import type { Viewer } from "../../auth/access.js";
import { LIMITS } from "../../limits.js";
import type { Database } from "../database.js";
import { selectHeaderColumns } from "./messageHeaders.js";

type UpcomingRow = MessageHeader &
  Pick<UpcomingItem, "kind" | "dueAt" | "title"> & { itemId: string };

export async function selectUpcomingItems(
  db: Database,
  viewer: Viewer,
  now: Date,
): Promise<UpcomingItem[]> {
  const { rows } = await sql<UpcomingRow>`
    select item_id, kind, due_at, ${selectHeaderColumns(viewer)},
      -- A legal notice shows only its header until it is served.
      case when legal_notification and opened_at is null then subject else title end as title
    from (
      select id as item_id, id as message_id, 'deadline' as kind, reply_deadline as due_at, subject as title
      from messages where mailbox_id = ${viewer.mailboxId} and reply_deadline > ${now} and replied_at is null
      union all
      select id, message_id, 'appointment', starts_at, title
      from appointments where mailbox_id = ${viewer.mailboxId} and starts_at > ${now}
    ) as items join messages on messages.id = items.message_id
    where trashed_at is null
    order by due_at, sequence_number limit ${sql.lit(LIMITS.pageMaxSize)}`.execute(
    db,
  );
  return rows.map(({ itemId, kind, dueAt, title, ...message }) => ({
    id: itemId,
    kind,
    dueAt,
    title,
    message,
  }));
}
