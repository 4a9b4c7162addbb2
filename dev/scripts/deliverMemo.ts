import { readFile } from "node:fs/promises";
import path from "node:path";

import { postMemo } from "../backend/postMemo";
import { DEV_SERVER_URL } from "../backend/settings";
import { AUTHORITIES } from "../seed/authorities";
import { runScript } from "./runScript";

// The schema puts Sender before every other element that has a senderID.
const SENDER_ID_PATTERN = /<(?:[\w.-]+:)?senderID>\s*(\d{8})\s*</;

/** Reads the ASCII markup of UTF-8, Latin-1 and UTF-16 content alike. */
function findSenderId(content: Buffer): string | undefined {
  const markup = content.toString("latin1").replaceAll("\0", "");
  return SENDER_ID_PATTERN.exec(markup)?.[1];
}

runScript(async () => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new Error("Usage: npm run dev:deliver -- FILE.xml");

  // npm runs scripts in the root directory; INIT_CWD is the caller's.
  const content = await readFile(
    path.resolve(process.env.INIT_CWD ?? ".", filePath),
  );
  // A file with no valid senderID is posted too, so that the server names the fault.
  const senderId =
    findSenderId(content) ?? AUTHORITIES.memoExampleSender.businessNumber;

  const response = await postMemo(DEV_SERVER_URL, senderId, content);
  const body = JSON.stringify(await response.json(), null, 2);
  if (!response.ok) {
    throw new Error(`Refused with status ${response.status}:\n${body}`);
  }
  console.log(body);
});
