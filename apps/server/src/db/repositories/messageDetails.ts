import { sql } from "kysely";

import type { Message } from "../../api/messages/schemas.js";
import type { Viewer } from "../../auth/access.js";
import type { Database } from "../database.js";
import { selectHeaderColumns, selectOpenedAt } from "./messageHeaders.js";

/** `Value` as JSON holds it: dates are strings. */
type Serialized<Value> = Value extends Date
  ? string
  : { [Key in keyof Value]: Serialized<Value[Key]> };

type JsonColumn = "appointments" | "quote" | "seenBy" | "thread";

type DetailRow = Omit<Message, JsonColumn> &
  Serialized<Pick<Message, JsonColumn>>;

function parseJsonDates(row: DetailRow): Message {
  return {
    ...row,
    appointments: row.appointments.map((appointment) => ({
      ...appointment,
      start: new Date(appointment.start),
      end: new Date(appointment.end),
    })),
    quote: row.quote && {
      ...row.quote,
      receivedAt: new Date(row.quote.receivedAt),
    },
    seenBy: row.seenBy.map(({ name, seenAt }) => ({
      name,
      seenAt: new Date(seenAt),
    })),
    thread: row.thread.map((entry) => ({
      ...entry,
      receivedAt: new Date(entry.receivedAt),
      openedAt: entry.openedAt === null ? null : new Date(entry.openedAt),
    })),
  };
}

/** One query, because opening a letter is the second most frequent request. */
export async function findMessageDetail(
  db: Database,
  viewer: Viewer,
  messageId: string,
): Promise<Message | undefined> {
  const { rows } = await sql<DetailRow>`
    select ${selectHeaderColumns(viewer)}, full_subject, topic, body, body_html, body_format, body_pending,
      action_links, quote, forward_note, original_received_at, reply_to_id, forward_of_id, revision,
      (select name from users where id = author_user_id) as author_name,
      case when recipient_type is not null then json_build_object(
        'type', recipient_type, 'identifier', recipient_identifier, 'displayName', recipient_name)
      end as recipient,
      to_json(array(
        select json_build_object('id', id, 'messageId', message_id, 'role', role,
          'fileName', file_name, 'mimeType', mime_type, 'sizeBytes', size_bytes)
        from message_attachments join attachments on attachments.id = attachment_id
        where message_id = messages.id and role <> 'technical' order by sort_order
      )) as attachments,
      to_json(array(
        select json_build_object('id', id, 'title', title, 'start', starts_at, 'end', ends_at, 'location', location)
        from appointments where message_id = messages.id order by starts_at
      )) as appointments,
      to_json(array(
        select json_build_object('name', name, 'seenAt', viewed_at)
        from message_views join users on users.id = user_id
        where message_id = messages.id and user_id <> ${viewer.userId} order by viewed_at
      )) as seen_by,
      to_json(array(
        select json_build_object('id', id, 'direction', direction, 'senderName', sender_name,
          'subject', subject, 'receivedAt', received_at, 'openedAt', ${selectOpenedAt(viewer)})
        from messages
        where thread_id = (select thread_id from messages where id = ${messageId})
          and mailbox_id = ${viewer.mailboxId} and not is_draft
        order by received_at, sequence_number
      )) as thread
    from messages join message_details on message_details.message_id = messages.id
    where messages.id = ${messageId} and messages.mailbox_id = ${viewer.mailboxId}`.execute(
    db,
  );
  return rows[0] && parseJsonDates(rows[0]);
}
