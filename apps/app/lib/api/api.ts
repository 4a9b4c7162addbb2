import { hasErrorCode, isAuthenticationError } from "../errors/AppError";
import type { TransferProgress } from "../platform/fileTransfer";
import type { Services } from "../platform/services";
import { runAbortable, throwIfAborted } from "./abortSignals";
import type { AccessTokens } from "./accessTokens";
import type { Upload } from "./generated/schema";
import { buildPath, createJsonClient } from "./jsonClient";
import type { JsonClient } from "./routeTypes";
import { runTransfer } from "./transfers";
import type { Transport } from "./transport";

export interface TransferOptions {
  path: { id: string };
  /** The file's path in `FileStorage`. */
  filePath: string;
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
}

interface UploadOptions extends TransferOptions {
  mimeType: string;
  fields: { fileName: string };
}

/** The signed-in user's requests. Every rejection is an `AppError`. */
export interface Api extends JsonClient {
  downloadFile(
    route: "/attachments/{id}",
    options: TransferOptions,
  ): Promise<void>;
  uploadFile(
    route: "/mailboxes/{id}/attachments",
    options: UploadOptions,
  ): Promise<Upload>;
}

interface ApiDependencies {
  services: Pick<Services, "settings" | "fileTransfer">;
  transport: Transport;
  accessTokens: AccessTokens;
  /** Cancels every request when the session ends. */
  sessionSignal: AbortSignal;
  waitUntilUnlocked: () => Promise<void>;
  onDeviceBlocked: () => void;
}

type AuthorizedRequest = (
  headers: Record<string, string>,
  signal: AbortSignal,
) => Promise<unknown>;

export function createApi({
  services: { settings, fileTransfer },
  transport,
  accessTokens,
  sessionSignal,
  waitUntilUnlocked,
  onDeviceBlocked,
}: ApiDependencies): Api {
  async function sendWithToken(
    request: AuthorizedRequest,
    signal: AbortSignal,
  ): Promise<unknown> {
    await waitUntilUnlocked();
    throwIfAborted(signal);
    const token = await accessTokens.getToken();
    try {
      return await request({ Authorization: `Bearer ${token}` }, signal);
    } catch (error) {
      if (isAuthenticationError(error)) accessTokens.discardToken(token);
      throw error;
    }
  }

  /** JSON requests and native transfers share this one renewal and retry. */
  async function sendAuthorized(
    callerSignal: AbortSignal | undefined,
    request: AuthorizedRequest,
  ): Promise<unknown> {
    try {
      return await runAbortable([sessionSignal, callerSignal], (signal) =>
        sendWithToken(request, signal).catch((error: unknown) => {
          if (!isAuthenticationError(error)) throw error;
          return sendWithToken(request, signal);
        }),
      );
    } catch (error) {
      if (hasErrorCode(error, "device_blocked")) onDeviceBlocked();
      throw error;
    }
  }

  function sendTransfer(
    route: string,
    { path, filePath, signal: callerSignal, onProgress }: TransferOptions,
    transfer: typeof fileTransfer.downloadFile,
  ): Promise<unknown> {
    const url = settings.apiUrl + buildPath(route, path);
    return sendAuthorized(callerSignal, (headers, signal) =>
      transport.connectivity.trackRequest(() =>
        runTransfer(
          (controls) => transfer({ ...controls, url, headers, path: filePath }),
          signal,
          onProgress,
        ),
      ),
    );
  }

  return {
    ...createJsonClient((request) =>
      sendAuthorized(request.signal, (headers, signal) =>
        transport.sendRequest({ ...request, headers, signal }),
      ),
    ),
    async downloadFile(route, options) {
      await sendTransfer(route, options, (request) =>
        fileTransfer.downloadFile(request),
      );
    },
    async uploadFile(route, { mimeType, fields, ...options }) {
      const body = await sendTransfer(route, options, (request) =>
        fileTransfer.uploadFile({
          ...request,
          mimeType,
          fields,
          fileFieldName: "file",
        }),
      );
      // openapi.json declares this body for the route.
      return body as Upload;
    },
  };
}
