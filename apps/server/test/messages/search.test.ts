import { expect, test } from "vitest";

import { createAuthority, createUser } from "../support/accounts.js";
import {
  addressTo,
  listMessages,
  listSubjects,
  submitMessage,
  trashMessage,
} from "../support/mailbox.js";
import { receiveMessage } from "../support/messages.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
const sender = await createAuthority(server, { name: "Århus Vand" });
const user = await createUser(server);
const TAX = "Årsopgørelse 2026";
const DISCOUNT = 'Rabat på 50% i sag_7 "haster" a\\b';

await receiveMessage(server, user, {
  subject: TAX,
  body: "Kære Karen\n\nBlåbær på ærøske øer. En to tre fire fem, så din restskat er nul.",
});
await receiveMessage(server, user, { subject: DISCOUNT, sender });
await receiveMessage(server, await createUser(server), {
  subject: `${TAX} for en anden`,
});

test.each([
  ["opgørelse", [TAX]],
  ["AARSOPGOERELSE", [TAX]],
  ["aarhus", [DISCOUNT]],
  ["restskat", [TAX]],
  ["  restskat   2026 ", [TAX]],
  ["restskat rabat", []],
  ["%", [DISCOUNT]],
  ["_", [DISCOUNT]],
  ["\\", [DISCOUNT]],
  ['"haster"', [DISCOUNT]],
  ["' or 1=1 --", []],
  ["anden", []],
])("%j finds %j", async (q, expected) => {
  expect(await listSubjects(user, { q })).toEqual(expected);
});

test("gives an excerpt of the original text around a match in the body", async () => {
  const [hit] = await listMessages(user, { q: "2026 restskat" });
  expect(hit.excerpt).toBe("…fire fem, så din restskat er nul.");
});

test("gives no excerpt for a match in the header", async () => {
  const [hit] = await listMessages(user, { q: "opgørelse" });
  expect(hit).not.toHaveProperty("excerpt");
});

test("gives no excerpt from a legal notice that is not served", async () => {
  await receiveMessage(server, user, {
    subject: "Stævning",
    body: "Retsmøde i marts",
    legalNotification: true,
  });
  const [hit] = await listMessages(user, { q: "retsmøde" });
  expect(hit).not.toHaveProperty("excerpt");
});

test("searches every folder", async () => {
  await trashMessage(
    user,
    await receiveMessage(server, user, { subject: "Storskrald" }),
  );
  expect(await listSubjects(user, { q: "skrald" })).toEqual(["Storskrald"]);
});

test("finds a sent message", async () => {
  await submitMessage(user, {
    recipient: addressTo(sender),
    subject: "Vandmåler",
  });
  expect(await listSubjects(user, { q: "måler" })).toEqual(["Vandmåler"]);
});

test("does not find a draft", async () => {
  await submitMessage(user, { submitMode: "draft", subject: "Hundetegn" });
  expect(await listSubjects(user, { q: "hundetegn" })).toEqual([]);
});

test("pages through the matches", async () => {
  const owner = await createUser(server);
  for (let index = 0; index < 10; index++) {
    await receiveMessage(server, owner, {
      sender,
      subject: `Brev ${index}`,
      body: index % 2 === 0 ? "byggetilladelse" : "andet",
    });
  }
  const path = `/mailboxes/${owner.mailboxId}/messages`;
  const firstPage = (await owner.get(path).query({ q: "tilladelse", limit: 4 }))
    .body;
  const secondPage = (
    await owner
      .get(path)
      .query({ q: "tilladelse", cursor: firstPage.nextCursor })
  ).body;
  const subjects = [...firstPage.items, ...secondPage.items].map(
    ({ subject }) => subject,
  );
  expect(subjects).toEqual(["Brev 8", "Brev 6", "Brev 4", "Brev 2", "Brev 0"]);
});
