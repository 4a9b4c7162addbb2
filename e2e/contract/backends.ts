import { test as baseTest } from "@playwright/test";

import type { Session } from "../../apps/app/lib/api/generated/schema";
import { startApiServer } from "../../dev/api-server/startApiServer";
import { deliverMessage } from "../support/authority";
import { grantReadingAccess, runCli } from "../support/operator";
import { createApiSession, createPerson } from "../support/people";
import { getServiceUrl } from "../support/settings";
import { createDocumentedClient } from "./documentedClient";

interface MessageFields {
  subject?: string;
  body?: string;
  replyDeadline?: string;
  legalNotification?: boolean;
}

/** A signed-in citizen, and what happens outside the app's API. */
interface Backend {
  url: string;
  session: Session;
  /** Returns the message id. */
  deliverMessage(fields?: MessageFields): Promise<string>;
  addReadOnlyMailbox(): Promise<void>;
  blockDevice(): Promise<unknown>;
  close?(): Promise<void>;
}

async function connectToServer(): Promise<Backend> {
  const person = await createPerson();
  const session = await createApiSession(person);
  return {
    url: getServiceUrl("server"),
    session,
    deliverMessage: async (fields) =>
      (await deliverMessage(person, { replyAllowed: true, ...fields }))
        .messageId!,
    addReadOnlyMailbox: async () =>
      grantReadingAccess(await createPerson(), person),
    blockDevice: () => runCli("device", "block", session.deviceId),
  };
}

async function startStandIn(): Promise<Backend> {
  const api = await startApiServer();
  const device = { name: "Pixel 9", platform: "android", formFactor: "phone" };
  const { body: session } = await createDocumentedClient(api.url, "")(
    "POST /auth/session",
    { body: { code: "citizen", device } },
  );
  return {
    url: api.url,
    session,
    deliverMessage: async (fields) => api.addMessage(fields).id,
    // The initial state has one.
    addReadOnlyMailbox: async () => {},
    blockDevice: async () => (api.state.devices.at(-1)!.blocked = true),
    close: api.close,
  };
}

export interface ContractOptions {
  backendName: "server" | "stand-in";
}

interface Fixtures {
  backend: Backend;
  sendRequest: ReturnType<typeof createDocumentedClient>;
  mailboxId: string;
}

export const test = baseTest.extend<ContractOptions & Fixtures>({
  backendName: ["server", { option: true }],
  backend: async ({ backendName }, provide) => {
    const backend = await (backendName === "server"
      ? connectToServer()
      : startStandIn());
    await provide(backend);
    await backend.close?.();
  },
  sendRequest: ({ backend }, provide) =>
    provide(createDocumentedClient(backend.url, backend.session.accessToken)),
  mailboxId: ({ backend }, provide) => provide(backend.session.user.mailboxId),
});
