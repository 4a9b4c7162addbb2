import { type RawBuilder, sql } from "kysely";

/**
 * Counts the unread messages of the enclosing query's `folders` row. Counts are
 * never stored, so they cannot drift from the rows.
 */
export function countUnreadMessages(
  userId: string,
  hasReadAccessOnly: RawBuilder<boolean>,
): RawBuilder<number> {
  const unopenedMessages = sql`messages where folder_id = folders.id and opened_at is null`;
  return sql`(case when ${hasReadAccessOnly}
    then (select count(*) from ${unopenedMessages} and not exists (
      select from message_views where message_id = messages.id and user_id = ${userId}))
    else (select count(*) from ${unopenedMessages})
    end)::integer`;
}
