import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type mailbox_kind as enum ('person', 'organisation');
    create type folder_kind as enum ('inbox', 'sent', 'archive', 'trash', 'custom');
    -- In ascending order, so that max() gives the stronger of two grants.
    create type access_level as enum ('read', 'full');
    create type eid_method as enum ('current', 'legacy');
    create type device_platform as enum ('ios', 'android');
    create type form_factor as enum ('phone', 'tablet');
    create type language as enum ('da', 'en');

    create table mailboxes (
      id uuid primary key default gen_random_uuid(),
      kind mailbox_kind not null,
      -- The HMAC of a national ID, or a business number.
      owner_key text not null unique,
      owner_name text not null
    );

    create table folders (
      id uuid primary key default gen_random_uuid(),
      mailbox_id uuid not null references mailboxes,
      kind folder_kind not null,
      name text not null,
      lower_case_name text not null,
      unique (mailbox_id, id),
      unique (mailbox_id, lower_case_name)
    );

    -- The last three columns are null until the first sign-in.
    create table users (
      id uuid primary key default gen_random_uuid(),
      mailbox_id uuid not null unique references mailboxes,
      national_id_hash text not null unique,
      national_id_ciphertext text not null,
      name text not null,
      birth_date date,
      eid_method eid_method,
      last_login_at timestamptz
    );

    create table access_grants (
      id uuid primary key default gen_random_uuid(),
      mailbox_id uuid not null references mailboxes,
      grantee_user_id uuid not null references users,
      access_level access_level not null,
      created_at timestamptz not null,
      expires_at timestamptz,
      revoked_at timestamptz
    );
    create index on access_grants (grantee_user_id, mailbox_id);
    create index on access_grants (mailbox_id);

    create table devices (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      secret_hash text not null,
      name text not null,
      platform device_platform not null,
      form_factor form_factor not null,
      push_token text unique,
      language language not null default 'da',
      notifications_enabled boolean not null default true,
      reminders_enabled boolean not null default true,
      muted_mailbox_ids uuid[] not null default '{}',
      registered_at timestamptz not null,
      last_used_at timestamptz not null,
      blocked_at timestamptz,
      wiped_at timestamptz
    );
    create index on devices (user_id);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      device_id uuid not null references devices,
      created_at timestamptz not null,
      revoked_at timestamptz
    );
    create index on sessions (device_id);

    -- The layout that rate-limiter-flexible expects. A crash may reset it.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(db);
}
