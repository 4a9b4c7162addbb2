import supertest from "supertest";
import { describe, expect, test } from "vitest";

import { createMetricsServer } from "../src/http/metrics.js";
import { createUser } from "./support/accounts.js";
import { createClient } from "./support/client.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
const user = await createUser(server);
const anonymous = createClient(server.url);
const messagesPath = `/mailboxes/${user.mailboxId}/messages`;
const foldersPath = `/mailboxes/${user.mailboxId}/folders`;

test.each(["/health", "/ready"])("answers %s", async (path) => {
  await anonymous.get(path).expect(200, { status: "ok" });
});

test("forbids caching", async () => {
  await user.get("/mailboxes").expect("Cache-Control", "no-store");
});

test("answers an unknown route with problem details", async () => {
  const { body } = await anonymous
    .get("/unknown")
    .expect(404)
    .expect("Content-Type", /application\/problem\+json/);
  expect(body.code).toBe("route_not_found");
});

test.each([
  [
    "truncated JSON",
    () => user.post(foldersPath, '{"name":').type("json"),
    400,
  ],
  ["a body that is not JSON", () => user.post(foldersPath, "name=Skat"), 415],
  ["no body", () => user.post(foldersPath), 415],
  [
    "an oversized body",
    () => user.post(foldersPath, { name: "x".repeat(600_000) }),
    413,
  ],
  [
    "deeply nested JSON",
    () =>
      user
        .post(foldersPath, "[".repeat(100_000) + "]".repeat(100_000))
        .type("json"),
    422,
  ],
  ["NUL in a body", () => user.post(foldersPath, { name: "a\0b" }), 422],
  [
    "an unpaired surrogate",
    () => user.post(foldersPath, { name: "a\ud800" }),
    422,
  ],
  ["NUL in a query", () => user.get(`${messagesPath}?q=a%00b`), 422],
  [
    "a repeated query parameter",
    () => user.get(`${messagesPath}?q=a&q=b`),
    422,
  ],
  ["a bad cursor", () => user.get(`${messagesPath}?cursor=0-1-x`), 422],
  [
    "a limit over the maximum",
    () => user.get(`${messagesPath}?limit=101`),
    422,
  ],
  ["a malformed id", () => user.get("/messages/not-an-id"), 404],
  ["a malformed escape in the path", () => user.get("/messages/%E0%A4"), 400],
])("refuses %s", async (_name, sendRequest, expectedStatus) => {
  expect((await sendRequest()).status).toBe(expectedStatus);
});

describe("the log", () => {
  test("names the route without its id or search term", async () => {
    await user.get(`${messagesPath}?q=kræftbehandling`).expect(200);
    await expect
      .poll(() => server.logLines.at(-1))
      .toContain('"route":"/mailboxes/:id/messages"');
    for (const secret of ["behandling", user.mailboxId, user.accessToken]) {
      expect(server.logLines.join()).not.toContain(secret);
    }
  });

  test("omits an error's message", () => {
    server.context.logger.error(
      { error: new Error(`Key (${user.nationalId})\n    at line two`) },
      "Failed",
    );
    expect(server.logLines.at(-1)).not.toMatch(
      new RegExp(`${user.nationalId}|line two`),
    );
  });
});

describe("metrics", () => {
  test("count requests by route pattern", async () => {
    await user.get(foldersPath).expect(200);
    const { text } = await supertest(
      createMetricsServer(server.context.pool),
    ).get("/metrics");
    expect(text).toContain(
      'kuvert_request_duration_seconds_count{method="GET",route="/mailboxes/:id/folders",status="200"}',
    );
  });

  test("are not served on the public port", async () => {
    await anonymous.get("/metrics").expect(404);
  });
});
