import { decodeBuffer } from "encoding-sniffer";

import { PDF_MEDIA_TYPE } from "../attachments/pdf.js";
import { normalizeText } from "../text/characters.js";
import type { Delivery, DeliveryFile } from "./delivery.js";
import { getMediaType, parseMediaType } from "./files.js";
import { convertHtml } from "./htmlBody.js";
import { DELIVERY_LIMITS } from "./limits.js";
import type { IncomingMessage } from "./storeIncomingMessage.js";

type Body = Pick<IncomingMessage, "body" | "bodyHtml" | "bodyFormat">;

/** Returns "" if there is no such file, or if it is too large to be a body. */
function decodeFirstFile(files: DeliveryFile[], mediaTypes: string[]): string {
  const file = files.find((candidate) =>
    mediaTypes.includes(getMediaType(candidate)),
  );
  if (!file || file.content.length > DELIVERY_LIMITS.bodyFileMaxBytes) {
    return "";
  }
  return decodeBuffer(file.content, {
    transportLayerEncodingLabel: parseMediaType(file.mimeType).charset,
    defaultEncoding: "utf-8",
  }).replaceAll("\0", "");
}

/** A shortened letter would mislead, so an oversized one is shown only as its file. */
function isUsableBody(text: string): boolean {
  return text.trim() !== "" && text.length <= DELIVERY_LIMITS.bodyMaxCharacters;
}

/** HTML gives the body, else plain text, else the text that a job reads from a PDF. */
export function selectBody({
  body,
  files,
}: Pick<Delivery, "body" | "files">): Body {
  const mainFiles = files.filter(({ role }) => role === "main");

  const htmlSource = decodeFirstFile(mainFiles, [
    "text/html",
    "application/xhtml+xml",
  ]);
  const converted = htmlSource ? convertHtml(htmlSource) : null;
  if (
    converted &&
    isUsableBody(converted.html) &&
    isUsableBody(converted.text)
  ) {
    return {
      bodyFormat: "html",
      body: normalizeText(converted.text),
      bodyHtml: converted.html.normalize("NFC"),
    };
  }
  if (body) return { bodyFormat: "text", body, bodyHtml: null };

  const text = decodeFirstFile(mainFiles, ["text/plain"]);
  if (isUsableBody(text)) {
    return { bodyFormat: "text", body: normalizeText(text), bodyHtml: null };
  }

  const hasPdf = mainFiles.some(
    (file) => getMediaType(file) === PDF_MEDIA_TYPE,
  );
  return { bodyFormat: hasPdf ? "pdf" : "text", body: "", bodyHtml: null };
}
