import type { Api, TransferOptions } from "../api";
import { getMailboxDirectory } from "../mailboxes/getMailboxDirectory";
import type { KeyValueStore } from "../platform/cacheStorage";
import type { Clock } from "../platform/clock";
import type { FileStorage } from "../platform/fileStorage";
import { deleteDirectoryData } from "../storage/deleteDirectoryData";
import { readJson, writeJson } from "../storage/jsonStorage";
import { getViewableExtension } from "./fileTypes";
import type { ServerFile } from "./types";

export const MAX_CACHE_BYTES = 250 * 1024 * 1024;

const ENTRY_KEY_PATTERN = /^mailboxes\/[^/]+\/attachments\//;

export interface AttachmentCache {
  api: Pick<Api, "downloadFile">;
  files: FileStorage;
  /** Holds a `CacheEntry` under the path of each downloaded file. */
  storage: KeyValueStore;
  clock: Clock;
}

interface CacheEntry {
  sizeBytes: number;
  usedAt: number;
}

interface LoadOptions extends Pick<TransferOptions, "signal" | "onProgress"> {
  /** Downloads again. The stored copy stays if the download fails. */
  bypassCache?: boolean;
}

function getMessageDirectory(mailboxId: string, messageId: string): string {
  return `${getMailboxDirectory(mailboxId)}/attachments/${messageId}`;
}

function getFilePath({
  id,
  mailboxId,
  messageId,
  mimeType,
}: ServerFile): string {
  const extension = getViewableExtension(mimeType) ?? "bin";
  return `${getMessageDirectory(mailboxId, messageId)}/${id}.${extension}`;
}

async function evictLeastRecentlyUsed(
  { files, storage }: AttachmentCache,
  retainedPath: string,
): Promise<void> {
  const entries = storage
    .getAllKeys()
    .filter((key) => ENTRY_KEY_PATTERN.test(key))
    .flatMap((path) => {
      const entry = readJson<CacheEntry>(storage, path);
      return entry ? [{ path, ...entry }] : [];
    })
    .sort((first, second) => first.usedAt - second.usedAt);
  let totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

  for (const { path, sizeBytes } of entries) {
    if (totalBytes <= MAX_CACHE_BYTES) return;
    if (path === retainedPath) continue;
    await files.deleteFile(path);
    storage.deleteItem(path);
    totalBytes -= sizeBytes;
  }
}

/** Resolves with the path of `file`, which is downloaded unless it is stored. */
export async function loadAttachment(
  cache: AttachmentCache,
  file: ServerFile,
  { bypassCache, ...transferOptions }: LoadOptions = {},
): Promise<string> {
  const { api, files, storage, clock } = cache;
  const filePath = getFilePath(file);
  if (bypassCache || !(await files.hasFile(filePath))) {
    await api.downloadFile("/attachments/{id}", {
      path: { id: file.id },
      filePath,
      ...transferOptions,
    });
  }
  const entry: CacheEntry = {
    sizeBytes: file.sizeBytes,
    usedAt: clock.getWallTime(),
  };
  writeJson(storage, filePath, entry);
  await evictLeastRecentlyUsed(cache, filePath);
  return filePath;
}

export async function deleteMessageFiles(
  { files, storage }: AttachmentCache,
  mailboxId: string,
  messageId: string,
): Promise<void> {
  const directory = getMessageDirectory(mailboxId, messageId);
  await deleteDirectoryData(files, storage, directory);
}
