import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type {
  components,
  operations,
} from "../../apps/app/lib/api/generated/schema";
import { postMemo } from "../../dev/backend/postMemo";
import {
  AUTHORITIES,
  getApiKey,
  type SeedAuthority,
} from "../../dev/seed/authorities";
import { CITIZEN } from "../../dev/seed/testLogins";
import type { Person } from "./people";
import { recordSensitiveValues } from "./sensitiveValues";
import { getServiceUrl } from "./settings";

type Schemas = components["schemas"];
type Delivery =
  operations["deliverJson"]["requestBody"]["content"]["application/json"];

const DEFAULT_SENDER = AUTHORITIES.aarhus;

async function readBody<Body>(response: Response): Promise<Body> {
  if (!response.ok) {
    throw new Error(
      `${response.url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

function requestAsAuthority(
  authority: SeedAuthority,
  route: string,
  options?: RequestInit,
): Promise<Response> {
  return fetch(`${getServiceUrl("server")}/integration${route}`, {
    ...options,
    headers: {
      Authorization: `Bearer ${getApiKey(authority.businessNumber)}`,
      "Content-Type": "application/json",
    },
  });
}

/** Delivers a message as JSON. `fields.recipient` redirects it to a business. */
export async function deliverMessage(
  { nationalId, name }: Person,
  fields: Partial<Delivery> = {},
  sender = DEFAULT_SENDER,
): Promise<Schemas["DeliveryReceipt"]> {
  const message = {
    messageUUID: randomUUID(),
    recipient: { type: "person", identifier: nationalId, name },
    subject: "Your parking permit",
    body: "Your permit is valid for one year.",
    ...fields,
  };
  recordSensitiveValues(message.subject, getApiKey(sender.businessNumber));
  const body = JSON.stringify(message);
  return readBody(
    await requestAsAuthority(sender, "/messages", { method: "POST", body }),
  );
}

/** An entry of a delivery's `files`. */
export function toPdfFile(
  fileName: string,
  pdf: Uint8Array,
  role: "main" | "additional" = "additional",
) {
  const content = Buffer.from(pdf).toString("base64");
  return { role, fileName, mimeType: "application/pdf", content };
}

/** Delivers a file of e2e/fixtures, readdressed from `citizen` and with a new UUID. */
export async function deliverMemo(
  person: Person,
  fileName: string,
): Promise<Schemas["DeliveryReceipt"]> {
  const fixture = await readFile(
    path.join(__dirname, "../fixtures", fileName),
    "utf8",
  );
  const memo = fixture
    .replace(CITIZEN.nationalId, person.nationalId)
    .replace(/(?<=<messageUUID>)[^<]+/, randomUUID());
  const { businessNumber } = AUTHORITIES.memoExampleSender;
  return readBody(
    await postMemo(getServiceUrl("server"), businessNumber, Buffer.from(memo)),
  );
}

/** Returns the authority's unacknowledged inbox entries from `author`. */
export async function getInboxEntries(
  author: Person,
  authority = DEFAULT_SENDER,
): Promise<Schemas["InboxEntry"][]> {
  const entries: Schemas["InboxEntry"][] = [];
  let cursor: string | null = "0";
  while (cursor !== null) {
    const page: { items: Schemas["InboxEntry"][]; nextCursor: string | null } =
      await readBody(
        await requestAsAuthority(authority, `/inbox?cursor=${cursor}`),
      );
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries.filter(
    (entry) => entry.author.nationalId === author.nationalId,
  );
}

export async function acknowledgeEntry(
  entryId: string,
  authority = DEFAULT_SENDER,
): Promise<void> {
  await readBody(
    await requestAsAuthority(authority, `/inbox/${entryId}/acknowledgement`, {
      method: "POST",
    }),
  );
}
