import { createFile, MEGABYTE, SIGNATURES } from "../../../test/fileFixtures";
import {
  DRAFT_ID,
  setUpTestDrafts,
  UPLOAD_ROUTE,
} from "../../../test/testDrafts";
import { waitUntil } from "../../../test/testSession";
import { syncDraft } from "../syncDraft";
import { DOCX_MIME_TYPE } from "./detectFileType";
import { removeAttachment } from "./editAttachments";

const COMPOUND_FILE = "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1";

const drafts = setUpTestDrafts();

beforeEach(() => void drafts.writeDraft());

function getAttachment() {
  return drafts.getDraft().attachments[0]!;
}

function getUploadState() {
  return drafts.manager.store.state.getState().uploads[getAttachment().id];
}

describe("without a connection", () => {
  beforeEach(() => drafts.setOnline(false));

  test.each([
    ["Form.pdf", SIGNATURES.pdf, "Form.pdf", "application/pdf"],
    [
      "With BOM.pdf",
      `\xef\xbb\xbf${SIGNATURES.pdf}`,
      "With BOM.pdf",
      "application/pdf",
    ],
    ["No extension", SIGNATURES.pdf, "No extension.pdf", "application/pdf"],
    ["Wrong extension.pdf", SIGNATURES.png, "Wrong extension.png", "image/png"],
    [
      "Afgørelse på klage (1).docx",
      SIGNATURES.docx,
      "Afgørelse på klage (1).docx",
      DOCX_MIME_TYPE,
    ],
    ["IMG_1.HEIC", SIGNATURES.heic, "IMG_1.jpg", "image/jpeg"],
  ])(
    "decides the type of %s from its content",
    async (name, signature, fileName, mimeType) => {
      await drafts.attachFiles(createFile(name, signature));
      expect(getAttachment()).toMatchObject({ fileName, mimeType });
    },
  );

  test.each([
    ["Letter.pages", "PK\x03\x04Index/Document.iwa", "typeNotAllowed"],
    ["Text.pdf", "This is a test", "typeNotAllowed"],
    ["Old.doc", `${COMPOUND_FILE}W\0o\0r\0d`, "typeNotAllowed"],
    [
      "Locked.docx",
      COMPOUND_FILE +
        Buffer.from("EncryptedPackage", "utf16le").toString("latin1"),
      "passwordProtected",
    ],
  ])(
    "refuses %s by name and keeps no copy",
    async (fileName, signature, reason) => {
      expect(await drafts.attachFiles(createFile(fileName, signature))).toEqual(
        [{ fileName, reason }],
      );
      expect(drafts.controls.files.listPaths()).toEqual([]);
    },
  );

  test("refuses an empty file", async () => {
    expect(
      await drafts.attachFiles(createFile("Empty.pdf", "", 0)),
    ).toMatchObject([{ reason: "empty" }]);
  });

  test.each([
    ["JPEG", SIGNATURES.jpeg],
    ["PNG", `${SIGNATURES.png}eXIfGPS`],
  ])(
    "drops the GPS data of a %s that is picked as a file",
    async (_format, signature) => {
      await drafts.attachFiles(createFile("Photo", signature));
      const content = drafts.controls.files.readFile(getAttachment().path!);
      expect(Buffer.from(content).includes("GPS")).toBe(false);
    },
  );

  test("accepts 10 MB and refuses one byte more", async () => {
    const refusals = await drafts.attachFiles(
      createFile("Over.pdf", SIGNATURES.pdf, 10 * MEGABYTE + 1),
      createFile("Exact.pdf", SIGNATURES.pdf, 10 * MEGABYTE),
    );
    expect(refusals).toEqual([{ fileName: "Over.pdf", reason: "tooLarge" }]);
  });

  test("refuses the file that exceeds 25 MB in total, and takes a smaller one", async () => {
    const files = [10, 10, 6, 5].map((size) =>
      createFile(`${size} MB.pdf`, SIGNATURES.pdf, size * MEGABYTE),
    );
    expect(await drafts.attachFiles(...files)).toEqual([
      { fileName: "6 MB.pdf", reason: "totalTooLarge" },
    ]);
  });

  test("shortens a name to the server's limit and keeps the extension", async () => {
    await drafts.attachFiles(createFile(`${"a".repeat(300)}.pdf`));
    expect(getAttachment().fileName).toMatch(/^a{250}…\.pdf$/);
  });

  test("stores a file under its mailbox, by id", async () => {
    await drafts.attachFiles(createFile("../Form.pdf"));
    const { id, path } = getAttachment();
    expect(path).toBe(
      `mailboxes/${drafts.getDraft().mailboxId}/drafts/${id}.pdf`,
    );
  });
});

test("cancelling an upload lets the next file start", async () => {
  drafts.api.holdNextResponse(UPLOAD_ROUTE);
  await drafts.attachFiles(createFile("Slow.pdf"), createFile("Next.pdf"));
  await waitUntil(() => drafts.api.state.files.length === 1);

  await removeAttachment(drafts.manager, DRAFT_ID, getAttachment());
  await syncDraft(drafts.manager, DRAFT_ID);

  expect(drafts.listServerDrafts()).toMatchObject([
    { attachments: [{ fileName: "Next.pdf" }] },
  ]);
});

test("a failed upload has a code, and can be retried", async () => {
  drafts.api.refuseNext(UPLOAD_ROUTE, "internal_error");
  await drafts.attachFiles(createFile("Form.pdf"));
  await waitUntil(() => getUploadState()?.status === "failed");
  expect(getUploadState()).toMatchObject({ code: "internal_error" });

  await syncDraft(drafts.manager, DRAFT_ID);

  expect(getAttachment().uploadId).toBe(drafts.api.state.files[0]?.id);
});
