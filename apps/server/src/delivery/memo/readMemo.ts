import { ApiError, createFieldError } from "../../errors/ApiError.js";
import { parseInput } from "../../errors/parseInput.js";
import type { Delivery } from "../delivery.js";
import { DELIVERY_LIMITS } from "../limits.js";
import { convertMemo } from "./convertMemo.js";
import { memoSchema, memoTypeSchema } from "./memoSchema.js";
import { readXml, type XmlElement } from "./readXml.js";

const MEMO_NAMESPACE = "https://DigitalPost.dk/MeMo-1";

// Arrays even when they occur once, so that the shape does not depend on the count.
const REPEATABLE_ELEMENTS = new Set([
  "Action",
  "AdditionalDocument",
  "AdditionalReplyData",
  "ContactInfo",
  "File",
  "ReplyData",
  "TechnicalDocument",
]);

function getKey({ namespace, name }: XmlElement): string {
  return namespace === MEMO_NAMESPACE ? name : `{${namespace}}${name}`;
}

/** A leaf becomes its text, any other element an object keyed by its children's names. */
function convertElement({
  name,
  text,
  decoder,
  children,
}: XmlElement): unknown {
  if (decoder) return children.length === 0 ? decoder.end() : null;
  // A code list value; all other text keeps its white space.
  if (name === "idType") return text.trim();
  if (children.length === 0) return text;

  const valuesByKey = new Map<string, unknown[]>();
  for (const child of children) {
    const values = valuesByKey.get(getKey(child)) ?? [];
    values.push(convertElement(child));
    valuesByKey.set(getKey(child), values);
  }
  return Object.fromEntries(
    Array.from(valuesByKey, ([key, values]) => [
      key,
      values.length > 1 || REPEATABLE_ELEMENTS.has(key) ? values : values[0],
    ]),
  );
}

function assertMaxCount(
  name: string,
  items: unknown[],
  maxCount: number,
): void {
  if (items.length <= maxCount) return;
  throw createFieldError(
    "MessageBody",
    "too_many",
    `has ${items.length} ${name} elements; the limit is ${maxCount}`,
  );
}

/** Reads a MeMo 1.1 or 1.2 document that the authority `senderId` submits. */
export async function readMemo(
  chunks: AsyncIterable<Buffer>,
  senderId: string,
  charset?: string,
): Promise<Delivery> {
  const root = await readXml(chunks, charset);
  if (getKey(root) !== "Message") {
    throw new ApiError(
      "memo_malformed",
      `The root element must be Message in the namespace ${MEMO_NAMESPACE}.`,
    );
  }

  const elements = convertElement(root);
  const { messageType } = parseInput(memoTypeSchema, elements).MessageHeader;
  if (messageType !== "DIGITALPOST") {
    throw new ApiError(
      "message_type_not_supported",
      `messageType is ${messageType}; only DIGITALPOST is delivered.`,
    );
  }

  const memo = parseInput(memoSchema, elements);
  const { senderID } = memo.MessageHeader.Sender;
  if (senderID !== senderId) {
    throw new ApiError(
      "sender_mismatch",
      `senderID is ${senderID}, but the API key belongs to ${senderId}.`,
    );
  }

  const delivery = convertMemo(memo);
  assertMaxCount("File", delivery.files, DELIVERY_LIMITS.fileMaxCount);
  assertMaxCount(
    "Reservation",
    delivery.appointments,
    DELIVERY_LIMITS.actionMaxCount,
  );
  assertMaxCount(
    "EntryPoint",
    delivery.actionLinks,
    DELIVERY_LIMITS.actionMaxCount,
  );
  return delivery;
}
