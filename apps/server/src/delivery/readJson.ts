import { TextDecoder } from "node:util";

import { ApiError } from "../errors/ApiError.js";
import { DELIVERY_LIMITS } from "./limits.js";

const DELIMITERS = Buffer.from(",[{");

function countDelimiters(chunk: Buffer): number {
  let count = 0;
  for (const delimiter of DELIMITERS) {
    let index = -1;
    while ((index = chunk.indexOf(delimiter, index + 1)) >= 0) count++;
  }
  return count;
}

/** Without `chunk`, it ends the stream. */
function decodeUtf8(decoder: TextDecoder, chunk?: Buffer): string {
  try {
    return decoder.decode(chunk, { stream: chunk !== undefined });
  } catch {
    throw new ApiError("malformed_request", "A JSON body must be UTF-8.");
  }
}

export async function readJson(
  chunks: AsyncIterable<Buffer>,
): Promise<unknown> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let text = "";
  let delimiterCount = 0;
  for await (const chunk of chunks) {
    // Millions of small values would take gigabytes once parsed.
    delimiterCount += countDelimiters(chunk);
    if (delimiterCount > DELIVERY_LIMITS.jsonMaxDelimiterCount) {
      throw new ApiError(
        "request_too_large",
        `The JSON body has more than ${DELIVERY_LIMITS.jsonMaxDelimiterCount} commas and opening brackets.`,
      );
    }
    text += decodeUtf8(decoder, chunk);
  }
  text += decodeUtf8(decoder);

  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ApiError(
      "malformed_request",
      `The body is not valid JSON: ${error.message}`,
    );
  }
}
