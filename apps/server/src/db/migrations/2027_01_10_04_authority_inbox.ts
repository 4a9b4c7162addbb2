import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table authority_keys (
      id uuid primary key default gen_random_uuid(),
      authority_id text not null references authorities,
      key_hash text not null unique,
      created_at timestamptz not null,
      revoked_at timestamptz
    );

    create type inbox_entry_type as enum ('message', 'service');

    -- message_id has no foreign key: an entry outlives the user's copy.
    create table inbox_entries (
      id uuid primary key default gen_random_uuid(),
      sequence_number bigint generated always as identity,
      authority_id text not null references authorities,
      type inbox_entry_type not null,
      message_id uuid not null,
      mailbox_id uuid not null references mailboxes,
      -- Who wrote the message, or who opened the legal notice.
      user_id uuid not null references users,
      payload jsonb not null,
      created_at timestamptz not null,
      acknowledged_at timestamptz,
      unique (message_id, type)
    );
    create index on inbox_entries (authority_id, sequence_number) where acknowledged_at is null;
    create index on inbox_entries (acknowledged_at) where acknowledged_at is not null;

    create table inbox_attachments (
      id uuid primary key default gen_random_uuid(),
      entry_id uuid not null references inbox_entries on delete cascade,
      content_id uuid not null references contents,
      file_name text not null,
      mime_type text not null,
      size_bytes integer not null,
      sort_order integer not null
    );
    create index on inbox_attachments (entry_id);
    create index on inbox_attachments (content_id);
  `.execute(db);
}
