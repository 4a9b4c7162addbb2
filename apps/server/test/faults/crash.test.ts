import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { createAuthority, createUser } from "../support/accounts.js";
import { createClient } from "../support/client.js";
import { createDelivery, createFile } from "../support/deliveries.js";
import {
  addressTo,
  createSubmission,
  getUnreadCount,
  selectInboxEntries,
} from "../support/mailbox.js";
import { PDF_BYTES } from "../support/messages.js";
import { spawnServer } from "../support/processes.js";
import { startTestServer } from "../support/testServer.js";

const REQUEST_COUNT = 1000;
const CLIENT_COUNT = 8;
const KILL_AT_INDEXES = [333, 666];
const CONNECTION_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EPIPE"];

const server = await startTestServer();
const authority = await createAuthority(server);
const users = await Promise.all(
  Array.from({ length: 10 }, () => createUser(server)),
);
const deliveredIds = [];
const sentIds = [];
let retryCount = 0;

// No process runs jobs, so that those of each delivery can be counted.
const startProcess = () => spawnServer(server, { JOB_CONCURRENCY: "0" });
let runningProcess = startProcess();

function ignoreConnectionError(error) {
  if (!CONNECTION_ERROR_CODES.includes(error.code)) throw error;
}

async function postUntilAnswered(token, path, body) {
  for (;;) {
    const { url } = await runningProcess;
    const response = await createClient(url, token)
      .post(path, body)
      .expect(201)
      .catch(ignoreConnectionError);
    if (response) return response;
    retryCount++;
  }
}

async function sendRequest(index) {
  const user = users[index % users.length];
  if (index % 3 === 0) {
    const submission = createSubmission(user, {
      recipient: addressTo(authority),
    });
    const { body } = await postUntilAnswered(
      user.accessToken,
      "/messages",
      submission,
    );
    sentIds.push(body.id);
  } else {
    const delivery = createDelivery(user, { files: [createFile(PDF_BYTES)] });
    const { body } = await postUntilAnswered(
      authority.apiKey,
      "/integration/messages",
      delivery,
    );
    deliveredIds.push(body.messageId);
  }
}

beforeAll(async () => {
  const indexes = Array.from({ length: REQUEST_COUNT }).keys();
  async function runClient() {
    for (const index of indexes) {
      if (KILL_AT_INDEXES.includes(index)) {
        runningProcess = runningProcess
          .then((current) => current.stopProcess("SIGKILL"))
          .then(startProcess);
      }
      await sendRequest(index);
    }
  }
  await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
}, 180_000);

afterAll(async () => (await runningProcess).stopProcess());

async function selectIds(query) {
  const { rows } = await query.execute(server.db);
  return rows.map(({ id }) => id).sort();
}

describe("after SIGKILL during 1,000 deliveries and sends", () => {
  test("requests were interrupted", () => {
    expect(retryCount).toBeGreaterThan(0);
  });

  test("every acknowledged message exists once, and no other", async () => {
    expect(await selectIds(sql`select id from messages`)).toEqual(
      [...deliveredIds, ...sentIds].sort(),
    );
  });

  test("every delivery has its body, search text and file", async () => {
    const completeIds = await selectIds(sql`
      select message_id as id from message_details
      join search_texts using (message_id) join message_attachments using (message_id)
      join attachments on attachments.id = attachment_id join content_chunks using (content_id)
      where data = ${PDF_BYTES}`);
    expect(completeIds).toEqual(deliveredIds.toSorted());
  });

  test.each(["extractText", "notifyRecipients"])(
    "every delivery has one %s job",
    async (task) => {
      const jobMessageIds = await selectIds(sql`
      select payload->>'messageId' as id from graphile_worker._private_jobs
      where task_id = (select id from graphile_worker._private_tasks where identifier = ${task})`);
      expect(jobMessageIds).toEqual(deliveredIds.toSorted());
    },
  );

  test("the authority has each sent message once", async () => {
    const entries = await selectInboxEntries(server, authority);
    expect(entries.map(({ messageId }) => messageId).sort()).toEqual(
      sentIds.toSorted(),
    );
  });

  test("the unread counts add up to the deliveries", async () => {
    const counts = await Promise.all(users.map((user) => getUnreadCount(user)));
    expect(counts.reduce((sum, count) => sum + count)).toBe(
      deliveredIds.length,
    );
  });
});
