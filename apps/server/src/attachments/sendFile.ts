import { pipeline } from "node:stream/promises";

import contentDisposition from "content-disposition";
import type { Response } from "express";

import type { Database } from "../db/database.js";
import { readContent, type StoredFile } from "../db/repositories/contents.js";

/** Streams a stored file as a download under its own name. */
export async function sendFile(
  db: Database,
  response: Response,
  file: StoredFile,
): Promise<void> {
  response.writeHead(200, {
    "Content-Type": file.mimeType,
    "Content-Length": file.sizeBytes,
    // Only an ASCII fallback name arrives intact in every client.
    "Content-Disposition": contentDisposition(file.fileName, {
      fallback: file.fileName.replace(/[^\x20-\x7e]/g, "_"),
    }),
  });
  try {
    await pipeline(readContent(db, file), response);
  } catch (error) {
    const wasCancelled =
      error instanceof Error &&
      "code" in error &&
      error.code === "ERR_STREAM_PREMATURE_CLOSE";
    if (!wasCancelled) throw error;
  }
}
