import { fetch } from "expo/fetch";
import { randomUUID } from "expo-crypto";
import { File, FileMode, UploadType } from "expo-file-system";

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

async function upload(request: UploadRequest): Promise<TransferResponse> {
  const { status, body } = await getStoredFile(request.path).upload(
    request.url,
    {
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
    },
  );
  return { status, body };
}

/** Returns the number of bytes written. */
async function writeStream(
  stream: ReadableStream<Uint8Array>,
  file: File,
  onProgress: (writtenBytes: number) => void,
): Promise<number> {
  createParentDirectory(file);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  const reader = stream.getReader();
  let writtenBytes = 0;
  try {
    for (
      let chunk = await reader.read();
      !chunk.done;
      chunk = await reader.read()
    ) {
      handle.writeBytes(chunk.value);
      writtenBytes += chunk.value.length;
      onProgress(writtenBytes);
    }
    return writtenBytes;
  } finally {
    handle.close();
  }
}

/** expo-file-system's own download discards the body of a refusal. */
async function download({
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
    await moveToStorage(partialFile.uri, path);
    return { status, body: "" };
  } finally {
    deleteIfExists(partialFile);
  }
}

export function createNativeFileTransfer(): FileTransfer {
  return { upload, download };
}
