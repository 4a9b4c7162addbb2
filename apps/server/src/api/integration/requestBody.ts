import { Mutex, type MutexInterface, withTimeout } from "async-mutex";
import type { Request } from "express";

import { DELIVERY_LIMITS } from "../../delivery/limits.js";
import { ApiError } from "../../errors/ApiError.js";

const STALL_TIMEOUT_MS = 30_000;
const LOCK_TIMEOUT_MS = 60_000;

// A large delivery takes several times its size in memory, so a process handles
// one at a time. The others wait unread, in the sender's socket.
const largeRequestLock = withTimeout(
  new Mutex(),
  LOCK_TIMEOUT_MS,
  new ApiError(
    "service_unavailable",
    "Other large deliveries are in progress. Repeat the request.",
    { retryAfterSeconds: 30 },
  ),
);

function assertMediaType(request: Request, mediaTypes: string[]): void {
  // `is` returns null for an empty body, which the parser refuses by name.
  if (request.is(mediaTypes) === false) {
    throw new ApiError(
      "unsupported_media_type",
      `Content-Type must be ${mediaTypes.join(" or ")}.`,
    );
  }
  if ((request.get("Content-Encoding") ?? "identity") !== "identity") {
    throw new ApiError(
      "unsupported_media_type",
      "Content-Encoding is not supported. Send the body uncompressed.",
    );
  }
}

/** Disconnects a sender that stalls, because it may hold the lock. */
async function* readChunks(request: Request): AsyncGenerator<Buffer> {
  const startStallTimer = (): NodeJS.Timeout =>
    setTimeout(() => request.destroy(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      clearTimeout(stallTimer);
      yield chunk;
      stallTimer = startStallTimer();
    }
  } catch {
    throw new ApiError(
      "malformed_request",
      "The connection closed before the end of the request body.",
    );
  } finally {
    clearTimeout(stallTimer);
    // Many clients read a refusal only after they have written the whole body.
    request.resume();
  }
}

/** Streams the body to `consumeChunks`. A large body holds the lock until `consumeChunks` ends. */
export async function consumeRequestBody<Result>(
  request: Request,
  mediaTypes: string[],
  consumeChunks: (chunks: AsyncIterable<Buffer>) => Promise<Result>,
): Promise<Result> {
  let releaseLock: MutexInterface.Releaser | undefined;

  async function admitBytes(byteCount: number): Promise<void> {
    if (byteCount > DELIVERY_LIMITS.requestMaxBytes) {
      throw new ApiError(
        "request_too_large",
        `The request body exceeds ${DELIVERY_LIMITS.requestMaxBytes} bytes (150 MB).`,
      );
    }
    if (byteCount >= DELIVERY_LIMITS.largeRequestMinBytes) {
      releaseLock ??= await largeRequestLock.acquire();
    }
  }

  // A chunked request declares no length, so the bytes are counted as well.
  async function* readAdmittedChunks(): AsyncGenerator<Buffer> {
    let byteCount = 0;
    for await (const chunk of readChunks(request)) {
      byteCount += chunk.length;
      await admitBytes(byteCount);
      yield chunk;
    }
  }

  assertMediaType(request, mediaTypes);
  try {
    await admitBytes(Number(request.get("Content-Length") ?? 0));
    return await consumeChunks(readAdmittedChunks());
  } finally {
    releaseLock?.();
  }
}
