import { Readable, type Writable } from "node:stream";

import { ZipFile } from "yazl";

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  /** Called when the entry's turn comes, so that its reader is short-lived garbage. */
  readChunks(): Iterable<Buffer> | AsyncIterable<Buffer>;
}

interface Batch {
  pendingEntries: ZipEntry[];
  resolve(): void;
  reject(error: unknown): void;
}

// yazl keeps each path in a slice of Node's 8 kB buffer pool until the end.
// Paths that are added together share a pool block; otherwise each pins its own.
const BATCH_SIZE = 32;

async function* groupIntoBatches(
  entries: AsyncIterable<ZipEntry>,
): AsyncGenerator<ZipEntry[]> {
  const batch: ZipEntry[] = [];
  for await (const entry of entries) {
    batch.push(entry);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  if (batch.length > 0) yield batch;
}

/**
 * Reads one entry's chunks at a time, as fast as `output` accepts them, and stops
 * when `output` closes. If it throws, `output` holds an incomplete archive.
 */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  output: Writable,
): Promise<void> {
  let batch: Batch | undefined;
  output.once("close", () => batch?.resolve());
  const zip = new ZipFile();
  zip.outputStream.pipe(output);

  // yazl also keeps each entry's callback. A shared one retains no finished stream.
  function provideSource(
    callback: (error: null, source: Readable) => void,
  ): void {
    const entry = batch?.pendingEntries.shift();
    if (!batch || !entry) return;
    const source = Readable.from(entry.readChunks(), { objectMode: false });
    source.once("error", batch.reject);
    if (batch.pendingEntries.length === 0) source.once("end", batch.resolve);
    callback(null, source);
  }

  function writeBatch(batchEntries: ZipEntry[]): Promise<void> {
    return new Promise((resolve, reject) => {
      batch = { pendingEntries: [...batchEntries], resolve, reject };
      for (const { path, modifiedAt } of batchEntries) {
        // PDFs and images, nearly all of the bytes, are compressed already.
        zip.addReadStreamLazy(
          path,
          { mtime: modifiedAt, compress: false },
          provideSource,
        );
      }
    });
  }

  for await (const batchEntries of groupIntoBatches(entries)) {
    if (output.destroyed) return;
    await writeBatch(batchEntries);
  }
  zip.end();
}
