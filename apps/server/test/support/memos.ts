import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";

import { readMemo } from "../../src/delivery/memo/readMemo.js";
import { encodeBase64 } from "./deliveries.js";

export function createMemoFile({
  fileName = "Brev.txt",
  mimeType = "text/plain",
  content = encodeBase64("Kære borger"),
} = {}) {
  return `<File><encodingFormat>${mimeType}</encodingFormat><filename>${fileName}</filename><language>da</language><content>${content}</content></File>`;
}

/** `header`, `sender`, `mainDocument` and `documents` are XML fragments. */
export function createMemo({
  senderId = "20000001",
  recipientId = "0102031234",
  idType = "CPR",
  messageType = "DIGITALPOST",
  messageUUID = randomUUID(),
  label = "Afgørelse",
  header = "",
  sender = "",
  mainDocument = createMemoFile(),
  documents = "",
} = {}) {
  return `<Message xmlns="https://DigitalPost.dk/MeMo-1" memoVersion="1.2">
  <MessageHeader>
    <messageType>${messageType}</messageType>
    <messageUUID>${messageUUID}</messageUUID>
    <label>${label}</label>
    <Sender><senderID>${senderId}</senderID><idType>CVR</idType><label>Selvvalgt navn</label>${sender}</Sender>
    <Recipient><recipientID>${recipientId}</recipientID><idType>${idType}</idType></Recipient>
    ${header}
  </MessageHeader>
  <MessageBody>
    <createdDateTime>2027-01-05T08:00:00Z</createdDateTime>
    <MainDocument>${mainDocument}</MainDocument>${documents}
  </MessageBody>
</Message>`;
}

export function postMemo(authority, xml) {
  return authority.post("/integration/memos").type("application/xml").send(xml);
}

/** Reads a document in chunks, as the default sender of createMemo. */
export function readDocument(xml, chunkSize = 65_536) {
  const bytes = Buffer.from(xml);
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    chunks.push(bytes.subarray(offset, offset + chunkSize));
  }
  return readMemo(Readable.from(chunks), "20000001");
}
