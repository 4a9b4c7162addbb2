import { AppError } from "../errors/AppError";
import type { TransferResponse } from "../platform/fileTransfer";
import { runTransfer } from "./transfers";

interface NativeTransfer {
  signal: AbortSignal;
  reportProgress(): void;
  resolveTransfer(response: TransferResponse): void;
  rejectTransfer(error: Error): void;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function startTransfer(signal = new AbortController().signal) {
  const native = {} as NativeTransfer;
  const result = runTransfer(
    (controls) =>
      new Promise((resolve, reject) => {
        native.signal = controls.signal;
        native.reportProgress = () =>
          controls.onProgress({ transferredBytes: 1, totalBytes: null });
        native.resolveTransfer = resolve;
        native.rejectTransfer = reject;
      }),
    signal,
  );
  return { native, result };
}

test("a slow transfer outlasts 15 seconds while it makes progress", async () => {
  const { native, result } = startTransfer();

  for (let step = 0; step < 10; step += 1) {
    jest.advanceTimersByTime(14_000);
    native.reportProgress();
  }
  native.resolveTransfer({ status: 201, body: '{"id":"upload"}' });

  await expect(result).resolves.toEqual({ id: "upload" });
});

test("a transfer that stalls for 15 seconds is aborted with a timeout", async () => {
  const { native, result } = startTransfer();

  native.reportProgress();
  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: "timeout" });
  expect(native.signal.aborted).toBe(true);
});

test("the caller's abort cancels the transfer", async () => {
  const controller = new AbortController();
  const { native, result } = startTransfer(controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
  expect(native.signal.aborted).toBe(true);
});

test("a network failure means no connection", async () => {
  const { native, result } = startTransfer();

  native.rejectTransfer(new Error("The network connection was lost."));

  await expect(result).rejects.toMatchObject({ code: "no_connection" });
});

test("a storage failure is not a lost connection", async () => {
  const { native, result } = startTransfer();

  native.rejectTransfer(new AppError("storage_failed"));

  await expect(result).rejects.toMatchObject({ code: "storage_failed" });
});

test.each([
  [422, '{"code":"attachment_empty"}', "attachment_empty"],
  [413, "<html>Request Entity Too Large</html>", "request_too_large"],
  [502, "<html>Bad Gateway</html>", "service_unavailable"],
  [401, "<html>Log in to the hotel's Wi-Fi</html>", "unexpected"],
  [409, '{"code":"code_of_a_newer_server"}', "unexpected"],
])("status %i with the body %s is %s", async (status, body, code) => {
  const { native, result } = startTransfer();

  native.resolveTransfer({ status, body });

  await expect(result).rejects.toMatchObject({ code });
});
