import { Readable, type Writable } from "node:stream";
import { finished } from "node:stream/promises";

import { ZipFile } from "yazl";

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  chunks: Iterable<Buffer> | AsyncIterable<Buffer>;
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
  yield batch;
}

/**
 * Reads one entry's chunks at a time, as fast as `output` accepts them, and stops
 * when `output` closes. If it throws, `output` holds an incomplete archive.
 */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  output: Writable,
): Promise<void> {
  const closed = new AbortController();
  output.once("close", () => closed.abort());
  const zip = new ZipFile();
  zip.outputStream.pipe(output);

  // yazl also keeps each entry's callback. A shared one retains no finished stream.
  const pendingSources: Readable[] = [];
  function provideSource(
    callback: (error: null, source: Readable) => void,
  ): void {
    const source = pendingSources.shift();
    if (source) callback(null, source);
  }

  for await (const batch of groupIntoBatches(entries)) {
    if (output.destroyed) return;
    const sources = batch.map(({ chunks }) =>
      Readable.from(chunks, { objectMode: false }),
    );
    pendingSources.push(...sources);
    for (const { path, modifiedAt } of batch) {
      // PDFs and images, nearly all of the bytes, are compressed already.
      zip.addReadStreamLazy(
        path,
        { mtime: modifiedAt, compress: false },
        provideSource,
      );
    }
    try {
      for (const source of sources) {
        await finished(source, { signal: closed.signal });
      }
    } catch (error) {
      if (closed.signal.aborted) return;
      throw error;
    }
  }
  zip.end();
}
