import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { insertCustomFolder } from "../src/db/repositories/folders.js";
import { createAuthority, createUser } from "./support/accounts.js";
import {
  addressTo,
  createSubmission,
  getFieldErrors,
  postUpload,
} from "./support/mailbox.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
const recipient = addressTo(await createAuthority(server));
let user;

beforeEach(async () => {
  user = await createUser(server);
});

test("refuses a 201st custom folder", async () => {
  for (let index = 0; index < 200; index++) {
    await insertCustomFolder(server.db, user.mailboxId, `Mappe ${index}`);
  }
  const response = await user.post(`/mailboxes/${user.mailboxId}/folders`, {
    name: "Skat",
  });
  expect(getFieldErrors(response)).toEqual({ name: "too_many" });
});

test("refuses a change to 501 messages", async () => {
  const response = await user.patch(`/mailboxes/${user.mailboxId}/messages`, {
    ids: Array.from({ length: 501 }, () => randomUUID()),
    flagged: true,
  });
  expect(getFieldErrors(response)).toEqual({ ids: "too_many" });
});

const postSubmission = (submitMode) =>
  user.post("/messages", createSubmission(user, { recipient, submitMode }));

test.each([
  ["uploads", 300, () => postUpload(user)],
  ["sends", 300, () => postSubmission("send")],
  ["draft saves", 5000, () => postSubmission("draft")],
])("limits a user's %s to %i an hour", async (name, maxCount, sendRequest) => {
  await sendRequest().expect(201);
  await server.db
    .updateTable("rateLimits")
    .set({ points: maxCount - 1 })
    .where("key", "=", `${name}:${user.id}`)
    .execute();

  await sendRequest().expect(201);
  await sendRequest().expect(429).expect("Retry-After", /^\d+$/);
});
