import { randomBytes, randomUUID } from "node:crypto";
import { Writable } from "node:stream";

import { unzipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { createNameAllocator } from "../../src/portal/export/entryNames.js";
import { writeZip } from "../../src/portal/export/writeZip.js";
import { createUser, grantAccess } from "../support/accounts.js";
import { receiveMessage } from "../support/messages.js";
import { createPortalUser } from "../support/portal.js";
import { startServerWithProvider } from "../support/signIn.js";

const server = await startServerWithProvider();
const DIRECTORY = "Inbox/2027-01-10 Viborg Kommune - Afgørelse";

/** Returns each file's bytes by its path. */
async function downloadExport(user) {
  const { body } = await user
    .submitForm("/export")
    .responseType("blob")
    .expect(200)
    .expect("Content-Type", "application/zip");
  return Object.fromEntries(
    Object.entries(unzipSync(body)).map(([path, bytes]) => [
      path,
      Buffer.from(bytes),
    ]),
  );
}

test("holds each letter as text with its original files", async () => {
  const user = await createPortalUser(server);
  const bytes = randomBytes(1_500_000);
  await receiveMessage(server, user, {
    files: [
      { fileName: "Afgørelse på klage (1).pdf", bytes },
      { role: "technical" },
    ],
  });

  const files = await downloadExport(user);

  expect(Object.keys(files)).toEqual([
    `${DIRECTORY}/Letter.txt`,
    `${DIRECTORY}/Afgørelse på klage (1).pdf`,
  ]);
  expect(files[`${DIRECTORY}/Afgørelse på klage (1).pdf`].equals(bytes)).toBe(
    true,
  );
  expect(
    files[`${DIRECTORY}/Letter.txt`].toString().trim().split("\r\n"),
  ).toEqual([
    "From: Viborg Kommune",
    "To: Karen Lund",
    "Date: 10 January 2027, 10:00",
    "Subject: Afgørelse",
    "",
    "Vi har behandlet din sag.",
    "",
    "File: Afgørelse på klage (1).pdf",
  ]);
});

test("has a directory per folder, and distinct names for equal letters", async () => {
  const user = await createPortalUser(server);
  const { body: folder } = await user.post(
    `/mailboxes/${user.mailboxId}/folders`,
    { name: "../Hus: 2027" },
  );
  await receiveMessage(server, user);
  await receiveMessage(server, user);
  await user
    .patch(`/messages/${await receiveMessage(server, user)}`, {
      folderId: folder.id,
    })
    .expect(200);

  expect(Object.keys(await downloadExport(user))).toEqual([
    `${DIRECTORY}/Letter.txt`,
    `${DIRECTORY} (2)/Letter.txt`,
    `${DIRECTORY.replace("Inbox", "_Hus_ 2027")}/Letter.txt`,
  ]);
});

test("holds every letter of a mailbox that spans several batches", async () => {
  const user = await createPortalUser(server);
  const subjects = Array.from({ length: 32 }, (_, index) => `Sag ${index}`);
  for (const subject of subjects) {
    await receiveMessage(server, user, {
      subject,
      files: [{ bytes: Buffer.from(subject) }],
    });
  }

  const files = await downloadExport(user);

  expect(
    subjects.map((subject) =>
      String(files[`${DIRECTORY.replace("Afgørelse", subject)}/Brev.pdf`]),
    ),
  ).toEqual(subjects);
});

test("marks nothing as opened", async () => {
  const user = await createPortalUser(server);
  const messageId = await receiveMessage(server, user);

  await downloadExport(user);

  expect((await user.get(`/messages/${messageId}`)).body.openedAt).toBeNull();
});

test("holds the owner's drafts, and no other author's or mailbox's", async () => {
  const [user, other] = [
    await createPortalUser(server),
    await createUser(server),
  ];
  await grantAccess(server, user, other, { accessLevel: "full" });
  await grantAccess(server, other, user);
  await receiveMessage(server, other);
  for (const [author, subject] of [
    [user, "Own draft"],
    [other, "Other draft"],
  ]) {
    await author
      .post("/messages", {
        id: randomUUID(),
        mailboxId: user.mailboxId,
        submitMode: "draft",
        subject,
      })
      .expect(201);
  }

  const files = await downloadExport(user);

  expect(Object.keys(files)).toEqual(["Sent/2027-01-10 Own draft/Letter.txt"]);
  expect(Object.values(files).join()).toContain("Status: Not sent");
});

describe("a legal notice", () => {
  const NOTICE = {
    legalNotification: true,
    body: "Du er stævnet.",
    files: [{ fileName: "Stævning.pdf" }],
  };

  test("has no content before service, and the page says so", async () => {
    const user = await createPortalUser(server);
    await receiveMessage(server, user, NOTICE);

    const files = await downloadExport(user);

    expect(Object.keys(files)).toEqual([`${DIRECTORY}/Letter.txt`]);
    expect(Object.values(files).join()).not.toMatch(/stævn/i);
    expect(await user.readPage("/export")).toContain(
      "You have 1 legal notice that you have not opened.",
    );
  });

  test("is complete after service", async () => {
    const user = await createPortalUser(server);
    await user
      .patch(`/messages/${await receiveMessage(server, user, NOTICE)}`, {
        opened: true,
      })
      .expect(200);

    const files = await downloadExport(user);

    expect(Object.keys(files)).toContain(`${DIRECTORY}/Stævning.pdf`);
    expect(files[`${DIRECTORY}/Letter.txt`].toString()).toMatch(
      /Served: 10 January 2027, 10:00\s+Du er stævnet\./,
    );
  });
});

test("breaks the connection when a file cannot be read", async () => {
  const user = await createPortalUser(server);
  await receiveMessage(server, user, { files: [{}] });
  await server.db.deleteFrom("contentChunks").execute();

  await expect(downloadExport(user)).rejects.toThrow("aborted");
});

test("opens no further file while the client is stalled, and stops when it leaves", async () => {
  let openedCount = 0;
  function* readChunks() {
    openedCount++;
    yield Buffer.alloc(1_000_000);
  }
  async function* generateEntries() {
    for (let index = 0; index < 1000; index++) {
      yield {
        path: `${index}.bin`,
        modifiedAt: new Date(),
        readChunks,
      };
    }
  }
  const stalledClient = new Writable({
    write: () => setImmediate(() => stalledClient.destroy()),
  });

  await writeZip(generateEntries(), stalledClient);

  expect(openedCount).toBeLessThan(3);
});

test.each([
  [["../../etc/passwd"], ["_.._etc_passwd"]],
  [['C:\\a<b>"c"|?*.pdf'], ["C__a_b__c____.pdf"]],
  [
    ["CON", "nul.txt", "Contract.pdf"],
    ["_CON", "_nul.txt", "Contract.pdf"],
  ],
  [
    ["..", ".pdf", "Ends in a dot. "],
    ["Untitled", "Untitled.pdf", "Ends in a dot"],
  ],
  [
    ["Brev.pdf", "BREV.PDF", "Brev (2).pdf", "Brev.pdf"],
    ["Brev.pdf", "BREV (2).PDF", "Brev (2) (2).pdf", "Brev (3).pdf"],
  ],
  [
    ["Å.pdf", "A\u030a.pdf"],
    ["Å.pdf", "Å (2).pdf"],
  ],
  [[`a${"😀".repeat(100)}.pdf`], [`a${"😀".repeat(15)}.pdf`]],
])("names the entries %j safely", (names, expectedNames) => {
  expect(names.map(createNameAllocator("Untitled"))).toEqual(expectedNames);
});
