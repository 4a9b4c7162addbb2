import { createHash } from "node:crypto";

import { hashNationalId } from "../auth/nationalIds.js";
import type { Config } from "../config.js";
import type { Delivery } from "./delivery.js";

function computeSha256(data: string | Buffer): string {
  return createHash("sha256").update(data).digest("base64url");
}

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) {
    return value;
  }
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) =>
      first < second ? -1 : 1,
    ),
  );
}

/** Covers the parsed content, so a retry in another encoding or key order is equal. */
export function hashDelivery(config: Config, delivery: Delivery): string {
  const { recipient, files } = delivery;
  const content = {
    ...delivery,
    // An unkeyed hash of a standard letter would reveal its recipient by enumeration.
    recipient: {
      ...recipient,
      identifier: hashNationalId(config, recipient.identifier),
    },
    files: files.map((file) => ({
      ...file,
      content: computeSha256(file.content),
    })),
  };
  return computeSha256(JSON.stringify(content, sortObjectKeys));
}
