import { createFakeServices } from "../../../../dev/services/createFakeServices";
import { AppError, type AppErrorCode } from "../errors/AppError";
import { createConnectivityMonitor } from "./connectivity";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function startMonitor() {
  const { services, controls } = createFakeServices({ apiUrl: "" });
  const probeServer = jest.fn().mockRejectedValue(new AppError("timeout"));
  const monitor = createConnectivityMonitor(services.network, probeServer);
  const stopMonitoring = monitor.startMonitoring();
  const failRequest = (code: AppErrorCode) =>
    expect(
      monitor.trackRequest(() => Promise.reject(new AppError(code))),
    ).rejects.toMatchObject({ code });
  return {
    monitor,
    stopMonitoring,
    probeServer,
    failRequest,
    network: controls.network,
  };
}

test("sends nothing while the device has no network", async () => {
  const { monitor, network } = startMonitor();
  const request = jest.fn();

  network.setOnline(false);

  await expect(monitor.trackRequest(request)).rejects.toMatchObject({
    code: "no_connection",
  });
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ["no_connection", true],
  ["timeout", true],
  ["service_unavailable", true],
  ["message_not_found", false],
  ["cancelled", false],
] as const)("after the error %s, offline is %s", async (code, expected) => {
  const { monitor, failRequest } = startMonitor();

  await failRequest(code);

  expect(monitor.isOffline()).toBe(expected);
});

test("goes online by itself when a probe reaches the server", async () => {
  const { monitor, probeServer, failRequest } = startMonitor();
  const listener = jest.fn();
  monitor.subscribe(listener);
  await failRequest("no_connection");
  await jest.advanceTimersByTimeAsync(60_000);

  probeServer.mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("probes less often as an outage lasts", async () => {
  const { probeServer, failRequest } = startMonitor();
  await failRequest("no_connection");

  await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16 + 30) * 1000);

  expect(probeServer).toHaveBeenCalledTimes(5);
});

test("probes soon again after the network changes", async () => {
  const { monitor, network, probeServer, failRequest } = startMonitor();
  await failRequest("no_connection");
  await jest.advanceTimersByTimeAsync(60_000);
  network.setOnline(false);

  network.setOnline(true);
  await failRequest("no_connection");
  probeServer.mockResolvedValue({});
  await jest.advanceTimersByTimeAsync(2000);

  expect(monitor.isOffline()).toBe(false);
});

test("stops probing when it is stopped", async () => {
  const { stopMonitoring, probeServer, failRequest } = startMonitor();
  await failRequest("no_connection");

  stopMonitoring();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(probeServer).not.toHaveBeenCalled();
});
