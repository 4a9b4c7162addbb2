import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create type sign_in_client as enum ('app', 'portal');

    -- From the redirect to the eID provider until its callback.
    create table sign_in_attempts (
      state_hash text primary key,
      nonce text not null,
      provider_code_verifier text not null,
      client sign_in_client not null,
      client_redirect_uri text not null,
      client_state text,
      client_code_challenge text not null,
      started_at timestamptz not null
    );

    -- From the callback until the client redeems the code.
    create table sign_in_codes (
      code_hash text primary key,
      client sign_in_client not null,
      code_challenge text not null,
      user_id uuid not null references users,
      eid_method eid_method not null,
      expires_at timestamptz not null
    );

    -- Only usable tokens: a session's last used token and its successors.
    create table refresh_tokens (
      token_hash text primary key,
      sequence_number bigint generated always as identity,
      session_id uuid not null references sessions,
      parent_hash text,
      expires_at timestamptz not null
    );
    create index on refresh_tokens (session_id);

    create table portal_sessions (
      token_hash text primary key,
      user_id uuid not null references users,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
  `.execute(db);
}
