import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The idempotency keys of deliveries. They outlive the message.
    create table delivery_receipts (
      authority_id text not null references authorities,
      message_uuid uuid not null,
      content_hash text not null,
      transmission_id uuid not null,
      message_id uuid not null,
      accepted_at timestamptz not null,
      primary key (authority_id, message_uuid)
    );

    create table scheduled_messages (
      message_id uuid primary key,
      -- When the next job to deliver it is enqueued.
      due_at timestamptz not null,
      message jsonb not null
    );
    create index on scheduled_messages (due_at);

    -- No foreign keys: a row stays uncommitted while the gateway is called, and
    -- their locks would delay a block or a purge.
    create table sent_notifications (
      notification_id uuid not null,
      device_id uuid not null,
      sent_at timestamptz not null,
      primary key (notification_id, device_id)
    );
    create index on sent_notifications (sent_at);
  `.execute(db);
}
