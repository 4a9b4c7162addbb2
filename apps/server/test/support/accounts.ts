import { issueAccessToken } from "../../src/auth/accessTokens.js";
import { generateSecret, hashSecret } from "../../src/auth/secrets.js";
import { ensureUser } from "../../src/auth/users.js";
import { ensureMailbox } from "../../src/db/repositories/mailboxes.js";
import { DAY_MS } from "../../src/time.js";
import { createClient } from "./client.js";

// Above the numbers that tests write out.
let nextNumber = 500_000;

export const generateNationalId = () => String(1_010_000_000 + nextNumber++);
export const generateBusinessNumber = () => String(20_000_000 + nextNumber++);

/** A device with a session, whose token outlasts any move of the test clock. */
export async function createDevice(server, userId, columns = {}) {
  const now = server.context.getCurrentTime();
  const deviceSecret = generateSecret();
  const { id: deviceId } = await server.db
    .insertInto("devices")
    .values({
      userId,
      secretHash: hashSecret(deviceSecret),
      name: "iPhone 16",
      platform: "ios",
      formFactor: "phone",
      registeredAt: now,
      lastUsedAt: now,
      ...columns,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  const { id: sessionId } = await server.db
    .insertInto("sessions")
    .values({ deviceId, createdAt: now })
    .returning("id")
    .executeTakeFirstOrThrow();
  const futureContext = {
    ...server.context,
    getCurrentTime: () => new Date(now.getTime() + 3650 * DAY_MS),
  };
  const { accessToken } = issueAccessToken(futureContext, sessionId);
  return {
    deviceId,
    deviceSecret,
    sessionId,
    accessToken,
    ...createClient(server.url, accessToken),
  };
}

/** A signed-in user, with `get`, `post`, `patch` and `delete`. */
export async function createUser(
  server,
  { name = "Karen Lund", nationalId = generateNationalId() } = {},
) {
  const { id, mailboxId } = await server.db
    .transaction()
    .execute((transaction) =>
      ensureUser(transaction, server.context.config, { name, nationalId }),
    );
  await server.db
    .updateTable("users")
    .set({
      birthDate: "1980-05-17",
      eidMethod: "current",
      lastLoginAt: server.context.getCurrentTime(),
    })
    .where("id", "=", id)
    .execute();
  return {
    id,
    mailboxId,
    name,
    nationalId,
    ...(await createDevice(server, id)),
  };
}

export async function createOrganisation(server, name = "Lunds VVS ApS") {
  const businessNumber = generateBusinessNumber();
  const { id } = await server.db.transaction().execute((transaction) =>
    ensureMailbox(transaction, {
      kind: "organisation",
      ownerKey: businessNumber,
      ownerName: name,
    }),
  );
  return { mailboxId: id, name, businessNumber };
}

/** Gives `grantee` access to `owner`'s mailbox, and returns the grant's id. */
export async function grantAccess(server, owner, grantee, columns = {}) {
  const { id } = await server.db
    .insertInto("accessGrants")
    .values({
      mailboxId: owner.mailboxId,
      granteeUserId: grantee.id,
      accessLevel: "read",
      createdAt: server.context.getCurrentTime(),
      ...columns,
    })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

/** A directory authority with a key, and `get` and `post` as that authority. */
export async function createAuthority(server, columns = {}) {
  const authority = await server.db
    .insertInto("authorities")
    .values({
      id: generateBusinessNumber(),
      name: "Viborg Kommune",
      sector: "municipality",
      acceptsMessages: true,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const apiKey = generateSecret();
  await server.db
    .insertInto("authorityKeys")
    .values({
      authorityId: authority.id,
      keyHash: hashSecret(apiKey),
      createdAt: server.context.getCurrentTime(),
    })
    .execute();
  return { ...authority, apiKey, ...createClient(server.url, apiKey) };
}
