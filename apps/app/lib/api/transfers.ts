import { AppError, toAppError } from "../errors/AppError";
import type {
  TransferProgress,
  TransferRequest,
  TransferResponse,
} from "../platform/fileTransfer";
import { runAbortable } from "./abortSignals";
import { REQUEST_TIMEOUT_MS } from "./httpClient";
import { createResponseError } from "./responseErrors";

type TransferControls = Pick<TransferRequest, "signal" | "onProgress">;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Runs a native transfer with the errors of a JSON request, and resolves with
 * the parsed body. The timeout measures inactivity, so progress resets it.
 */
export async function runTransfer(
  transfer: (controls: TransferControls) => Promise<TransferResponse>,
  signal: AbortSignal,
  onProgress?: (progress: TransferProgress) => void,
): Promise<unknown> {
  const timeout = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  }

  function handleProgress(progress: TransferProgress): void {
    if (signal.aborted || timeout.signal.aborted) return;
    restartTimer();
    onProgress?.(progress);
  }

  restartTimer();
  let response: TransferResponse;
  try {
    response = await runAbortable([signal, timeout.signal], (combinedSignal) =>
      transfer({ signal: combinedSignal, onProgress: handleProgress }),
    );
  } catch (cause) {
    if (signal.aborted) throw new AppError("cancelled");
    if (timeout.signal.aborted) throw new AppError("timeout");
    throw toAppError(cause, "no_connection");
  } finally {
    clearTimeout(timer);
  }

  const body = parseJson(response.body);
  if (response.status >= 300) throw createResponseError(response.status, body);
  return body;
}
