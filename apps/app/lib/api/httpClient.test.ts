import {
  type ApiServer,
  startApiServer,
} from "../../../../dev/api-server/startApiServer";
import { waitUntil } from "../../test/testSession";
import { createHttpClient } from "./httpClient";
import { buildPath } from "./jsonClient";

let api: ApiServer;

beforeEach(async () => {
  api = await startApiServer();
});
afterEach(async () => {
  jest.useRealTimers();
  await api.close();
});

function requestServiceInfo() {
  return createHttpClient(api.url)({ url: "/service-info" });
}

test("gives up after 15 seconds without a response", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "Date"] });
  api.holdNextResponse("GET /service-info");
  const response = requestServiceInfo();
  await waitUntil(() => api.requests.length === 1);

  jest.advanceTimersByTime(15_000);

  await expect(response).rejects.toMatchObject({ code: "timeout" });
});

test("an unreachable server means no connection", async () => {
  api.setReachable(false);

  await expect(requestServiceInfo()).rejects.toMatchObject({
    code: "no_connection",
  });
});

test("a refusal keeps the server's problem details", async () => {
  api.refuseNext("GET /service-info", "rate_limited", { retryAfterSeconds: 7 });

  await expect(requestServiceInfo()).rejects.toMatchObject({
    code: "rate_limited",
    problem: { retryAfterSeconds: 7 },
  });
});

test("an id from a link cannot change the route", () => {
  expect(buildPath("/messages/{id}", { id: "../me?x=1" })).toBe(
    "/messages/..%2Fme%3Fx%3D1",
  );
});
