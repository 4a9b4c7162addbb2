import { fetch } from "expo/fetch";
import { randomUUID } from "expo-crypto";
import { File, FileMode, Paths, UploadType } from "expo-file-system";

import { AppError } from "../../errors/AppError";
import type {
  FileTransfer,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from "../fileTransfer";
import {
  createParentDirectory,
  deleteIfExists,
  getCacheDirectory,
  getStoredFile,
  moveToStorage,
} from "./fileSystem";

/** Any other rejection of a transfer counts as a lost connection. */
async function runFileOperation<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError("storage_failed", { cause });
  }
}

async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const file = getStoredFile(request.path);
  try {
    const { status, body } = await file.upload(request.url, {
      uploadType: UploadType.MULTIPART,
      fieldName: request.fileFieldName,
      mimeType: request.mimeType,
      parameters: request.fields,
      headers: request.headers,
      signal: request.signal,
      // An iOS background session waits for a network instead of failing.
      sessionType: "foreground",
      onProgress: ({ bytesSent, totalBytes }) =>
        request.onProgress({ transferredBytes: bytesSent, totalBytes }),
    });
    return { status, body };
  } catch (cause) {
    // iOS copies the file into the request body first, and the library has one
    // error code for that and for the network.
    if (Paths.availableDiskSpace >= file.size) throw cause;
    throw new AppError("storage_failed", { cause });
  }
}

/** Returns the number of bytes written. */
async function writeStream(
  stream: ReadableStream<Uint8Array>,
  file: File,
  onProgress: (writtenBytes: number) => void,
): Promise<number> {
  const handle = await runFileOperation(() => {
    createParentDirectory(file);
    file.create();
    return file.open(FileMode.WriteOnly);
  });
  const reader = stream.getReader();
  let writtenBytes = 0;
  try {
    while (true) {
      const { done, value } = await reader.read();
      if (done) return writtenBytes;
      await runFileOperation(() => handle.writeBytes(value));
      writtenBytes += value.length;
      onProgress(writtenBytes);
    }
  } finally {
    handle.close();
    // After a failed write the rest of the response would collect in memory.
    reader.cancel().catch(() => undefined);
  }
}

/** expo-file-system's own download discards the body of a refusal. */
async function downloadFile({
  url,
  headers,
  path,
  signal,
  onProgress,
}: TransferRequest): Promise<TransferResponse> {
  const response = await fetch(url, { headers, signal });
  const { status } = response;
  if (status !== 200 || !response.body) {
    return { status, body: await response.text() };
  }

  const totalBytes = Number(response.headers.get("Content-Length")) || null;
  const partialFile = new File(getCacheDirectory("downloads"), randomUUID());
  try {
    const writtenBytes = await writeStream(
      response.body,
      partialFile,
      (transferredBytes) => onProgress({ transferredBytes, totalBytes }),
    );
    if (signal.aborted || writtenBytes < (totalBytes ?? 0)) {
      throw new Error(
        `The download ended after ${writtenBytes} of ${totalBytes} bytes.`,
      );
    }
    await runFileOperation(() => moveToStorage(partialFile.uri, path));
    return { status, body: "" };
  } finally {
    deleteIfExists(partialFile);
  }
}

export function createNativeFileTransfer(): FileTransfer {
  return { uploadFile, downloadFile };
}
