import { Readable, type Writable } from "node:stream";
import { finished } from "node:stream/promises";

import { ZipFile } from "yazl";

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  chunks: Iterable<Buffer> | AsyncIterable<Buffer>;
}

/**
 * Reads one entry at a time, as fast as `output` accepts it, and stops when
 * `output` closes. If it throws, `output` holds an incomplete archive.
 */
export async function writeZip(
  entries: AsyncIterable<ZipEntry>,
  output: Writable,
): Promise<void> {
  const closed = new AbortController();
  output.once("close", () => closed.abort());
  const zip = new ZipFile();
  zip.outputStream.pipe(output);

  // yazl keeps each entry's callback until the end. One shared callback lets
  // the streams that are finished be collected.
  let currentSource: Readable;
  const provideSource = (
    callback: (error: null, source: Readable) => void,
  ): void => callback(null, currentSource);

  for await (const { path, modifiedAt, chunks } of entries) {
    if (output.destroyed) return;
    currentSource = Readable.from(chunks, { objectMode: false });
    // PDFs and images, nearly all of the bytes, are compressed already.
    zip.addReadStreamLazy(
      path,
      { mtime: modifiedAt, compress: false },
      provideSource,
    );
    await finished(currentSource, { signal: closed.signal }).catch(
      (error: unknown) => {
        if (!closed.signal.aborted) throw error;
      },
    );
  }
  zip.end();
}
