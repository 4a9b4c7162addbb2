import { beforeEach, describe, expect, test } from "vitest";

import { extractText } from "../../src/jobs/extractText.js";
import { createPdfExtractor } from "../../src/jobs/pdf/pdfExtractor.js";
import { reflowPages } from "../../src/jobs/pdf/reflow.js";
import { runDueJobs } from "../../src/jobs/runner.js";
import { createAuthority, createUser } from "../support/accounts.js";
import {
  createFile,
  createPdf,
  deliverMessage,
} from "../support/deliveries.js";
import {
  addressTo,
  getMessage,
  listMessages,
  submitMessage,
  uploadFile,
} from "../support/mailbox.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();

describe("the job", () => {
  let authority, user;

  beforeEach(async () => {
    authority = await createAuthority(server);
    user = await createUser(server);
  });

  async function deliverAndExtract(fields) {
    const id = await deliverMessage(authority, user, { body: "", ...fields });
    await runDueJobs(server.context);
    return getMessage(user, id);
  }

  test("leaves the body pending until it has run", async () => {
    const id = await deliverMessage(authority, user, {
      body: "",
      files: [createFile(await createPdf("Tekst"))],
    });
    expect(await getMessage(user, id)).toMatchObject({
      bodyFormat: "pdf",
      bodyPending: true,
    });
  });

  test("turns the main PDF into paragraphs", async () => {
    const paragraph =
      "Vi har behandlet din ansøgning om boligstøtte og truffet afgørelse. "
        .repeat(5)
        .trim();
    const body = `Karen Lund\nSøndergade 4\n\n${paragraph}\n\nVenlig hilsen`;
    const pdf = await createPdf(body.replaceAll("\n\n", "\n \n"));
    expect(await deliverAndExtract({ files: [createFile(pdf)] })).toMatchObject(
      { body, bodyPending: false },
    );
  });

  test("makes page 3 of an attachment searchable, and keeps a text body", async () => {
    const file = createFile(await createPdf("Et", "To", "Kloakseparering"), {
      role: "additional",
    });
    const message = await deliverAndExtract({
      body: "Se bilaget.",
      files: [file],
    });
    expect(message.body).toBe("Se bilaget.");
    expect(await listMessages(user, { q: "kloak" })).toMatchObject([
      { id: message.id },
    ]);
  });

  test("makes a sent message's PDF searchable", async () => {
    const bytes = await createPdf("Lægeerklæring");
    const { id } = await submitMessage(user, {
      recipient: addressTo(authority),
      attachmentIds: [await uploadFile(user, { bytes })],
    });
    await runDueJobs(server.context);
    expect(await listMessages(user, { q: "erklæring" })).toMatchObject([
      { id },
    ]);
  });

  test("has one effect when it runs twice", async () => {
    const message = await deliverAndExtract({
      files: [createFile(await createPdf("Tekst"))],
    });
    const searchTexts = server.db
      .selectFrom("searchTexts")
      .selectAll()
      .where("messageId", "=", message.id);
    const expectedRows = await searchTexts.execute();
    await extractText(server.context, message.id);
    expect(await getMessage(user, message.id)).toEqual(message);
    expect(await searchTexts.execute()).toEqual(expectedRows);
  });

  test("ends the pending state of a damaged PDF", async () => {
    expect(
      await deliverAndExtract({ files: [createFile("No PDF")] }),
    ).toMatchObject({ body: "", bodyPending: false });
  });
});

describe("the extractor", () => {
  test("gives up on a PDF at the timeout", async () => {
    const extractPdfText = createPdfExtractor({
      timeoutMs: 1,
      maxMemoryBytes: 2 ** 30,
    });
    expect(
      await extractPdfText(await createPdf(...Array(200).fill("Tekst"))),
    ).toBeNull();
  });

  test("ends a process that exceeds the memory limit", async () => {
    const extractPdfText = createPdfExtractor({
      timeoutMs: 30_000,
      maxMemoryBytes: 250 * 2 ** 20,
    });
    const paddedPdf = Buffer.concat([
      await createPdf("Tekst"),
      Buffer.alloc(80 * 2 ** 20, " "),
    ]);
    expect(await extractPdfText(paddedPdf)).toBeNull();
    expect(await extractPdfText(await createPdf("Tekst"))).toBe("Tekst");
  });
});

describe("reflow", () => {
  test.each([
    ["din sags-", "behandler", "din sagsbehandler"],
    ["dit CPR-", "nummer", "dit CPR-nummer"],
    ["børne-", "og ungeydelse", "børne- og ungeydelse"],
    ["husk", "• dit pas", "husk\n• dit pas"],
  ])("joins the full line %j and %j", (first, second, expected) => {
    const lines = [first, second].map((text, index) => ({
      text,
      left: 60,
      right: 530,
      baseline: 14 * index,
      fontSize: 11,
    }));
    expect(reflowPages([{ lines, width: 595 }])).toBe(expected);
  });
});
