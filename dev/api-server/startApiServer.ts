import { createServer } from "node:http";

import express from "express";

import type { Message } from "../../apps/app/lib/api/generated/schema";
import { listenOnLoopback } from "../http/listen";
import { createFaults, type FaultControls } from "./faults";
import { createMailboxRouter } from "./mailboxRouter";
import { createMessageRouter } from "./messageRouter";
import { addMessage, type MessageFields } from "./messages";
import { sendProblem } from "./problems";
import { createSessionRouter } from "./sessionRouter";
import { type ApiState, createState } from "./state";
import { createSubmissionRouter } from "./submissionRouter";

export interface ApiServer extends FaultControls {
  url: string;
  state: ApiState;
  addMessage(fields?: MessageFields): Message;
  close(): Promise<void>;
}

/**
 * The in-memory stand-in for the server, for the app's tests. It implements
 * only the state changes that they observe; `refuseNext` supplies the rest.
 */
export async function startApiServer(): Promise<ApiServer> {
  const state = createState();
  const faults = createFaults();
  const app = express()
    .use(express.json({ limit: "1mb" }), faults.middleware)
    .get("/health", (_request, response) => response.json({ status: "ok" }))
    .use(
      createSessionRouter(state),
      createMailboxRouter(state),
      createMessageRouter(state),
      createSubmissionRouter(state),
    )
    .use(sendProblem);
  const { port, close } = await listenOnLoopback(createServer(app), 0);

  return {
    ...faults.controls,
    url: `http://127.0.0.1:${port}`,
    state,
    addMessage: (fields) => addMessage(state, fields),
    close,
  };
}
