import { randomBytes } from "node:crypto";

import contentDisposition from "content-disposition";
import { describe, expect, test } from "vitest";

import { deleteAbandonedUploads } from "../src/attachments/uploads.js";
import { BYTES_PER_MEGABYTE } from "../src/limits.js";
import { DAY_MS } from "../src/time.js";
import { createAuthority, createUser } from "./support/accounts.js";
import {
  addressTo,
  createSubmission,
  downloadFile,
  getFieldErrors,
  getMessage,
  postUpload,
  submitMessage,
  uploadFile,
} from "./support/mailbox.js";
import { PDF_BYTES, receiveMessage } from "./support/messages.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
const recipient = addressTo(await createAuthority(server));
const user = await createUser(server);

const createPdf = (sizeBytes) =>
  Buffer.concat([PDF_BYTES, randomBytes(sizeBytes - PDF_BYTES.length)]);
const JPEG_BYTES = Buffer.from("ffd8ffe000104a46494600", "hex");
const HEIC_BYTES = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");
const COMPOUND_FILE_BYTES = Buffer.concat([
  Buffer.from("d0cf11e0a1b11ae1", "hex"),
  Buffer.alloc(512),
]);

test("streams a file of several chunks byte for byte", async () => {
  const bytes = createPdf(2 * BYTES_PER_MEGABYTE + 17);
  const { body } = await downloadFile(user, await uploadFile(user, { bytes }));
  expect(body.equals(bytes)).toBe(true);
});

test.each(["Afgørelse på klage (1).pdf", 'a";b=c%20.pdf', "Заява 😀.pdf"])(
  "keeps the name %s",
  async (fileName) => {
    const { headers } = await downloadFile(
      user,
      await uploadFile(user, { fileName }),
    );
    expect(
      contentDisposition.parse(headers["content-disposition"]).parameters
        .filename,
    ).toBe(fileName);
  },
);

test.each([
  ["../../Brev.pdf", ".._.._Brev.pdf"],
  ["Brev\r\nX: y.pdf", "Brev X: y.pdf"],
  ["Brev\u202efdp.exe", "Brevfdp.exe.pdf"],
  ["Scanning", "Scanning.pdf"],
])("stores the name %j as %j", async (fileName, expected) => {
  expect((await postUpload(user, { fileName })).body.fileName).toBe(expected);
});

test("decides the type from the content", async () => {
  expect(
    (await postUpload(user, { bytes: JPEG_BYTES, fileName: "Foto.pdf" })).body
      .mimeType,
  ).toBe("image/jpeg");
});

test.each([
  ["HEIC", HEIC_BYTES, "attachment_type_not_allowed"],
  [
    "text named as a PDF",
    Buffer.from("Not a PDF"),
    "attachment_type_not_allowed",
  ],
  ["an old Word document", COMPOUND_FILE_BYTES, "attachment_type_not_allowed"],
  [
    "a DOCX with a password",
    Buffer.concat([
      COMPOUND_FILE_BYTES,
      Buffer.from("EncryptedPackage", "utf16le"),
    ]),
    "attachment_password_protected",
  ],
  ["an empty file", Buffer.alloc(0), "attachment_empty"],
])("refuses %s", async (_name, bytes, code) => {
  expect((await postUpload(user, { bytes })).body.code).toBe(code);
});

test("accepts exactly 10 MB", async () => {
  expect(
    (await postUpload(user, { bytes: createPdf(10 * BYTES_PER_MEGABYTE) }))
      .status,
  ).toBe(201);
});

test("refuses one byte more than 10 MB", async () => {
  expect(
    (await postUpload(user, { bytes: createPdf(10 * BYTES_PER_MEGABYTE + 1) }))
      .body.code,
  ).toBe("attachment_too_large");
});

test("refuses a truncated form", async () => {
  const form =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4';
  const response = await user
    .post(`/mailboxes/${user.mailboxId}/attachments`, form)
    .type("multipart/form-data; boundary=x");
  expect(response.body.code).toBe("malformed_request");
});

test("refuses more than 25 MB in one message", async () => {
  const bytes = createPdf(9 * BYTES_PER_MEGABYTE);
  const attachmentIds = await Promise.all(
    [1, 2, 3].map(() => uploadFile(user, { bytes })),
  );
  const response = await user.post(
    "/messages",
    createSubmission(user, { recipient, attachmentIds }),
  );
  expect(getFieldErrors(response)).toEqual({ attachmentIds: "too_large" });
});

test("neither lists nor serves a technical document", async () => {
  const owner = await createUser(server);
  const messageId = await receiveMessage(server, owner, {
    files: [{ role: "technical" }],
  });
  const { id } = await server.db
    .selectFrom("attachments")
    .select("id")
    .where("mailboxId", "=", owner.mailboxId)
    .executeTakeFirstOrThrow();
  expect(await getMessage(owner, messageId)).toMatchObject({
    hasAttachments: false,
    attachments: [],
  });
  await downloadFile(owner, id).expect(404);
});

test.each([
  ["Kære Karen", false],
  ["", true],
])(
  "marks an HTML letter with the body %j as having attachments: %s",
  async (body, expected) => {
    const messageId = await receiveMessage(server, user, {
      body,
      files: [{ role: "main", mimeType: "text/html" }],
    });
    expect((await getMessage(user, messageId)).hasAttachments).toBe(expected);
  },
);

describe("the upload cleanup", () => {
  async function runCleanupAfter(elapsedMs) {
    server.clock.advanceTime(elapsedMs);
    await deleteAbandonedUploads(server.context);
  }

  test("removes an unused upload after a day, and a send then names it", async () => {
    const attachmentIds = [await uploadFile(user)];
    await runCleanupAfter(DAY_MS + 1);
    const { body } = await user.post(
      "/messages",
      createSubmission(user, { recipient, attachmentIds }),
    );
    expect(body).toMatchObject({
      code: "attachment_not_found",
      missingIds: attachmentIds,
    });
  });

  test("keeps a recent upload", async () => {
    const id = await uploadFile(user);
    await runCleanupAfter(DAY_MS - 1);
    await downloadFile(user, id).expect(200);
  });

  test("keeps a draft's upload", async () => {
    const id = await uploadFile(user);
    await submitMessage(user, { submitMode: "draft", attachmentIds: [id] });
    await runCleanupAfter(100 * DAY_MS);
    await downloadFile(user, id).expect(200);
  });
});
