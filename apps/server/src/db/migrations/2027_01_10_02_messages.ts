import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type sector as enum
      ('municipality', 'health', 'tax', 'justice', 'benefits', 'education', 'other');
    create type message_direction as enum ('in', 'out');
    create type body_format as enum ('text', 'html', 'pdf');
    create type recipient_type as enum ('person', 'business', 'authority');

    create table authorities (
      -- The business number.
      id text primary key,
      name text not null,
      sector sector not null,
      topics text[] not null default '{}',
      accepts_messages boolean not null,
      disabled_at timestamptz
    );

    -- What a list row shows. Everything else is in message_details.
    create table messages (
      id uuid primary key,
      sequence_number bigint generated always as identity,
      mailbox_id uuid not null,
      folder_id uuid not null,
      thread_id uuid not null,
      direction message_direction not null,
      is_draft boolean not null default false,
      -- The sender of an incoming message, the recipient of an outgoing one.
      authority_id text references authorities,
      sector sector,
      author_user_id uuid references users,
      sender_name text not null,
      recipient_name text not null,
      subject text not null,
      received_at timestamptz(3) not null,
      -- The first view by someone with full access. Set from the start if outgoing.
      opened_at timestamptz,
      flagged boolean not null default false,
      has_attachments boolean not null,
      reply_allowed boolean not null default false,
      reply_deadline timestamptz,
      replied_at timestamptz,
      appointment_id uuid,
      appointment_start timestamptz,
      legal_notification boolean not null default false,
      forwarded_by text,
      acknowledged_at timestamptz,
      trashed_at timestamptz,
      restore_folder_id uuid,
      remind_at timestamptz,
      foreign key (mailbox_id, folder_id) references folders (mailbox_id, id)
    );
    create index messages_by_folder
      on messages (folder_id, is_draft, received_at, sequence_number);
    create index messages_unopened
      on messages (folder_id, is_draft, received_at, sequence_number) include (id)
      where opened_at is null;
    create index messages_flagged
      on messages (folder_id, is_draft, received_at, sequence_number) where flagged;
    create index on messages (thread_id);
    create index on messages (mailbox_id, reply_deadline) where reply_deadline is not null;
    create index on messages (trashed_at) where trashed_at is not null;
    create index on messages (remind_at) where remind_at is not null;

    create table message_details (
      message_id uuid primary key references messages on delete cascade on update cascade,
      full_subject text not null,
      recipient_type recipient_type,
      -- A national ID is masked, or in a draft encrypted.
      recipient_identifier text,
      topic text,
      body text not null,
      body_html text,
      body_format body_format not null default 'text',
      body_pending boolean not null default false,
      action_links jsonb not null default '[]',
      -- The authority's own references, returned unchanged with a reply.
      reply_context jsonb,
      quote jsonb,
      forward_note text,
      original_received_at timestamptz,
      reply_to_id uuid,
      forward_of_id uuid,
      revision integer,
      saved_by_device_id uuid,
      content_hash text
    );

    create table appointments (
      id uuid primary key,
      message_id uuid not null references messages on delete cascade,
      mailbox_id uuid not null,
      title text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      location text not null
    );
    create index on appointments (message_id);
    create index on appointments (mailbox_id, starts_at);

    -- First views by users with read access.
    create table message_views (
      message_id uuid not null references messages on delete cascade,
      user_id uuid not null references users,
      viewed_at timestamptz not null,
      primary key (message_id, user_id)
    );

    -- Line n of folded_text is the folded form of line n of original_text.
    create table search_texts (
      message_id uuid primary key references messages on delete cascade,
      mailbox_id uuid not null,
      received_at timestamptz(3) not null,
      sequence_number bigint not null,
      signature bit(2048) not null,
      folded_text text not null,
      original_text text not null
    );
    create index search_texts_by_date
      on search_texts (mailbox_id, received_at, sequence_number)
      include (message_id, signature);

    -- The idempotency keys of sent messages. They outlive the message.
    create table send_receipts (
      message_id uuid primary key,
      mailbox_id uuid not null references mailboxes,
      author_user_id uuid not null references users,
      authority_id text references authorities,
      thread_id uuid not null,
      content_hash text not null,
      sent_at timestamptz not null
    );
    create index on send_receipts (author_user_id, authority_id, sent_at);

    create type audit_event_type as enum (
      'signed_in', 'device_blocked', 'device_wiped', 'access_granted',
      'access_revoked', 'message_opened', 'mailbox_exported'
    );
    create table audit_events (
      id bigint generated always as identity primary key,
      mailbox_id uuid not null references mailboxes,
      type audit_event_type not null,
      -- Null when an operator acted.
      actor_user_id uuid references users,
      message_id uuid references messages on delete set null,
      details jsonb not null default '{}',
      created_at timestamptz not null
    );
    create index on audit_events (mailbox_id, id);
    create index on audit_events (message_id) where message_id is not null;
  `.execute(db);
}
