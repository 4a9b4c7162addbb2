import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type attachment_role as enum ('main', 'additional', 'technical');

    -- Immutable bytes, shared by forwarded copies and authorities' inboxes.
    create table contents (
      id uuid primary key,
      -- Null until a job has read the PDF; empty if it has no readable text.
      extracted_text text
    );

    create table content_chunks (
      content_id uuid not null references contents on delete cascade,
      chunk_index integer not null,
      data bytea not null,
      primary key (content_id, chunk_index)
    );
    -- PDFs and images are already compressed.
    alter table content_chunks alter column data set storage external;

    create table attachments (
      id uuid primary key,
      mailbox_id uuid not null references mailboxes,
      content_id uuid not null references contents,
      file_name text not null,
      mime_type text not null,
      size_bytes integer not null,
      uploader_user_id uuid references users,
      created_at timestamptz not null
    );
    create index on attachments (content_id);
    create index on attachments (created_at) where uploader_user_id is not null;

    create table message_attachments (
      message_id uuid not null references messages on delete cascade on update cascade,
      attachment_id uuid not null references attachments,
      role attachment_role not null,
      sort_order integer not null,
      primary key (message_id, attachment_id)
    );
    create index on message_attachments (attachment_id);
  `.execute(db);
}
