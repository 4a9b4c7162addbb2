import { sql } from "kysely";

import type { Database } from "../database.js";
import type { FolderKind } from "../generated/schema.js";
import type { PortalUser } from "./portalSessions.js";

export interface ExportFolder {
  name: string;
  kind: FolderKind;
  messageIds: string[];
  unservedCount: number;
}

/**
 * One statement, so that a message that moves during an export is in it exactly
 * once. A draft is included only for its author.
 */
export async function selectExportFolders(
  db: Database,
  owner: PortalUser,
): Promise<ExportFolder[]> {
  const { rows } = await sql<ExportFolder>`
    select name, kind,
      array_agg(messages.id order by received_at, sequence_number) as message_ids,
      count(*) filter (where legal_notification and opened_at is null)::integer as unserved_count
    from folders join messages on folder_id = folders.id
    where folders.mailbox_id = ${owner.mailboxId} and (not is_draft or author_user_id = ${owner.id})
    group by folders.id order by kind, name`.execute(db);
  return rows;
}
