import { DecodeStream } from "encoding-sniffer";
import { SaxesParser } from "saxes";

import { ApiError } from "../../errors/ApiError.js";
import { DELIVERY_LIMITS } from "../limits.js";

export interface XmlElement {
  namespace: string;
  name: string;
  text: string;
  children: XmlElement[];
}

const { maxDepth, xmlMaxNodeCount } = DELIVERY_LIMITS;

function refuseDocument(detail: string): never {
  throw new ApiError("memo_malformed", detail);
}

async function* decodeChunks(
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

/** Returns a parser that appends the root element to `document`. */
function createParser(document: XmlElement): SaxesParser<{ xmlns: true }> {
  const parser = new SaxesParser({ xmlns: true });
  const ancestors: XmlElement[] = [];
  let current = document;
  let nodeCount = 0;

  function countNode(): void {
    if (++nodeCount > xmlMaxNodeCount) {
      refuseDocument(
        `The document has more than ${xmlMaxNodeCount} elements and attributes.`,
      );
    }
  }

  function appendText(text: string): void {
    current.text += text;
  }

  parser.on("error", ({ message }) =>
    refuseDocument(
      `The XML is truncated or not well-formed. Line and column ${message.slice(0, 200)}`,
    ),
  );
  parser.on("doctype", () =>
    refuseDocument("A DOCTYPE declaration is not allowed."),
  );
  parser.on("attribute", countNode);
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("opentag", ({ uri, local }) => {
    countNode();
    if (ancestors.push(current) > maxDepth) {
      refuseDocument(
        `Line ${parser.line}: elements are nested deeper than ${maxDepth} levels.`,
      );
    }
    const element = { namespace: uri, name: local, text: "", children: [] };
    current.children.push(element);
    current = element;
  });
  parser.on("closetag", () => {
    current = ancestors.pop() ?? document;
  });
  return parser;
}

/** Parses chunk by chunk and returns the root element, or throws `memo_malformed`. */
export async function readXml(
  chunks: AsyncIterable<Buffer>,
  charset: string | undefined,
): Promise<XmlElement> {
  const document: XmlElement = {
    namespace: "",
    name: "",
    text: "",
    children: [],
  };
  const parser = createParser(document);
  for await (const text of decodeChunks(chunks, charset)) {
    // The decoder substitutes U+FFFD, which would turn "Afgørelse" into "Afg�relse".
    const invalidIndex = text.indexOf("\ufffd");
    if (invalidIndex >= 0) {
      parser.write(text.slice(0, invalidIndex));
      refuseDocument(
        `Line ${parser.line} has bytes that are invalid in the declared encoding (UTF-8 by default).`,
      );
    }
    parser.write(text);
  }
  parser.close();
  return (
    document.children[0] ?? refuseDocument("The document has no root element.")
  );
}
