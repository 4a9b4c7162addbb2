import { DecodeStream } from "encoding-sniffer";

/** The encoding is that of the byte order mark, else `charset`, the XML declaration or UTF-8. */
export async function* decodeChunks(
  chunks: AsyncIterable<Buffer>,
  charset: string | undefined,
): AsyncGenerator<string> {
  // Fed by hand, because a pipeline would keep reading `chunks` after a refusal.
  const decoder = new DecodeStream({
    transportLayerEncodingLabel: charset,
    defaultEncoding: "utf-8",
  });
  for await (const chunk of chunks) {
    decoder.write(chunk);
    yield decoder.read() ?? "";
  }
  yield* decoder.end();
}
