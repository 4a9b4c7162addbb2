import { describe, expect, test } from "vitest";

import { createMemo, createMemoFile, readDocument } from "../support/memos.js";

const createLink = (url) =>
  `<Action><label>Betal</label><EntryPoint><url>${url}</url></EntryPoint></Action>`;

describe("mapping", () => {
  test.each([
    [
      "",
      { replyAllowed: false, legalNotification: false, replyDeadline: null },
    ],
    ["<reply>1</reply>", { replyAllowed: true }],
    [
      "<legalNotification> true </legalNotification>",
      { legalNotification: true },
    ],
    ["<replyByDateTime/>", { replyDeadline: null }],
    [
      "<replyByDateTime>2027-07-01T12:00:00Z</replyByDateTime>",
      { replyDeadline: new Date("2027-07-01T12:00:00Z") },
    ],
    [
      "<replyByDateTime>2027-07-01T12:00:00</replyByDateTime>",
      { replyDeadline: new Date("2027-07-01T10:00:00Z") },
    ],
    [
      "<doNotDeliverUntilDate>2027-02-01Z</doNotDeliverUntilDate>",
      { doNotDeliverUntil: new Date("2027-01-31T23:00:00Z") },
    ],
  ])("reads the header %j", async (header, expected) => {
    expect(await readDocument(createMemo({ header }))).toMatchObject(expected);
  });

  test("addresses a business by CVR", async () => {
    const { recipient } = await readDocument(
      createMemo({ idType: "CVR", recipientId: "30405060" }),
    );
    expect(recipient).toMatchObject({
      type: "business",
      identifier: "30405060",
    });
  });

  test("takes an appointment from a reservation on any document", async () => {
    const documents = `<AdditionalDocument>${createMemoFile()}<Action><label>Gem</label>
      <startDateTime>2027-01-01T00:00:00Z</startDateTime>
      <Reservation><abstract>Scanning</abstract><location>Indgang B</location>
        <startDateTime>2027-03-01T09:00:00Z</startDateTime><endDateTime>2027-03-01T09:30:00Z</endDateTime>
      </Reservation></Action></AdditionalDocument>`;
    expect(
      (await readDocument(createMemo({ documents }))).appointments,
    ).toEqual([
      {
        title: "Scanning",
        location: "Indgang B",
        start: new Date("2027-03-01T09:00:00Z"),
        end: new Date("2027-03-01T09:30:00Z"),
      },
    ]);
  });

  test("keeps only https links", async () => {
    const links = [
      "https://example.dk/a?b=1&amp;c=2",
      "http://example.dk",
      "javascript:alert(1)",
    ];
    const mainDocument = createMemoFile() + links.map(createLink).join("");
    expect(
      (await readDocument(createMemo({ mainDocument }))).actionLinks,
    ).toEqual([{ label: "Betal", url: "https://example.dk/a?b=1&c=2" }]);
  });
});

describe("spellings of one document", () => {
  const xml = createMemo();

  test.each([
    ["a prefix", xml.replace(/<(\/?)/g, "<$1m:").replace("xmlns=", "xmlns:m=")],
    ["a byte order mark", `\ufeff${xml}`],
    ["CRLF", xml.replaceAll("\n", "\r\n")],
    ["a character reference", xml.replace("ø", "&#248;")],
    [
      "CDATA",
      xml.replace(
        /<content>(.*)<\/content>/,
        "<content><![CDATA[$1]]></content>",
      ),
    ],
    [
      "ISO-8859-1",
      Buffer.from(
        `<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`,
        "latin1",
      ),
    ],
    ["UTF-16", Buffer.from(`\ufeff${xml}`, "utf16le")],
  ])("reads it the same with %s", async (_name, variant) => {
    expect(await readDocument(variant)).toEqual(await readDocument(xml));
  });
});

describe("refusals", () => {
  const malformed = "memo_malformed";
  const invalid = "validation_failed";
  const secondRecipient =
    "<Recipient><recipientID>0102039999</recipientID><idType>CPR</idType></Recipient>";

  test.each([
    [
      malformed,
      "DOCTYPE",
      `<!DOCTYPE Message [<!ENTITY a "b">]>${createMemo()}`,
    ],
    [malformed, "deeper than 32", "<a>".repeat(1000)],
    [malformed, "more than 50000", `<a>${"<b/>".repeat(50_000)}</a>`],
    [malformed, "truncated", createMemo().slice(0, -12)],
    [malformed, "root element", ""],
    [malformed, "namespace", createMemo().replace("MeMo-1", "MeMo-2")],
    [malformed, "Line 5 has bytes", Buffer.from(createMemo(), "latin1")],
    [malformed, "disallowed character", createMemo({ label: "a\0b" })],
    [
      "message_type_not_supported",
      "NEMSMS",
      createMemo({ messageType: "NEMSMS", mainDocument: "" }),
    ],
    ["sender_mismatch", "20000002", createMemo({ senderId: "20000002" })],
    [invalid, "recipientID", createMemo({ recipientId: "Recipient ID" })],
    [invalid, "idType", createMemo({ idType: "Andet" })],
    [
      invalid,
      "MessageHeader.Recipient",
      createMemo({ header: secondRecipient }),
    ],
    [invalid, "MainDocument", createMemo({ mainDocument: "" })],
    [
      invalid,
      "base64",
      createMemo({ mainDocument: createMemoFile({ content: "QQ==QQ==" }) }),
    ],
    [
      invalid,
      "201 File",
      createMemo({ mainDocument: createMemoFile().repeat(201) }),
    ],
  ])("answers %s and names the cause %j", async (code, cause, xml) => {
    await expect(readDocument(xml)).rejects.toMatchObject({
      code,
      message: expect.stringContaining(cause),
    });
  });
});
