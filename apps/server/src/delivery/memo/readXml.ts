import { SaxesParser, type SaxesTagNS } from "saxes";

import { ApiError } from "../../errors/ApiError.js";
import { Base64Decoder } from "../base64.js";
import { DELIVERY_LIMITS } from "../limits.js";
import { decodeChunks } from "./decodeChunks.js";

export interface XmlElement {
  namespace: string;
  name: string;
  text: string;
  /** For a file's content, which is decoded as it arrives and has no `text`. */
  decoder?: Base64Decoder;
  children: XmlElement[];
}

const { maxDepth, xmlMaxNodeCount } = DELIVERY_LIMITS;

// Longer than any entity reference, so the text cannot end inside one.
const PLAIN_TEXT_END = /^[^&]{16}$/;

function refuseDocument(detail: string): never {
  throw new ApiError("memo_malformed", detail);
}

class TreeBuilder {
  private readonly parser = new SaxesParser({ xmlns: true });
  private readonly openElements: XmlElement[] = [];
  private root: XmlElement | undefined;
  private nodeCount = 0;
  /** No markup has begun since the start tag of a file's content. */
  private isInFileContent = false;

  constructor() {
    // A seventh handler puts the parser in V8's dictionary mode, which is several
    // times slower. So errors are caught in `parseText` and have no handler.
    this.parser.on("doctype", () =>
      refuseDocument("A DOCTYPE declaration is not allowed."),
    );
    this.parser.on("attribute", () => this.countNode());
    this.parser.on("text", (text) => this.appendText(text));
    this.parser.on("cdata", (text) => this.appendText(text));
    this.parser.on("opentag", (tag) => this.openElement(tag));
    this.parser.on("closetag", () => this.openElements.pop());
  }

  write(text: string): void {
    // The decoder substitutes U+FFFD for invalid bytes, which would garble æ, ø and å.
    const invalidIndex = text.indexOf("\ufffd");
    if (invalidIndex >= 0) {
      this.parseText(text.slice(0, invalidIndex));
      refuseDocument(
        `Line ${this.parser.line} has bytes that are invalid in the declared encoding (UTF-8 by default).`,
      );
    }

    const lastMarkupIndex = text.lastIndexOf("<");
    if (lastMarkupIndex >= 0) {
      this.parseText(text.slice(0, lastMarkupIndex));
      this.isInFileContent = false;
    }
    this.parseText(text.slice(Math.max(lastMarkupIndex, 0)));

    // saxes holds text back until markup follows. An empty comment releases it,
    // so that a 100 MB file never exists as one string.
    if (this.isInFileContent && PLAIN_TEXT_END.test(text.slice(-16))) {
      this.parseText("<!---->");
    }
  }

  end(): XmlElement {
    this.parseText(null);
    return this.root ?? refuseDocument("The document has no root element.");
  }

  /** `null` ends the document. */
  private parseText(text: string | null): void {
    try {
      this.parser.write(text);
    } catch (error) {
      if (error instanceof ApiError || !(error instanceof Error)) throw error;
      refuseDocument(
        `The XML is truncated or not well-formed. Line and column ${error.message.slice(0, 200)}`,
      );
    }
  }

  private countNode(): void {
    if (++this.nodeCount > xmlMaxNodeCount) {
      refuseDocument(
        `The document has more than ${xmlMaxNodeCount} elements and attributes.`,
      );
    }
  }

  private appendText(text: string): void {
    const element = this.openElements.at(-1);
    if (element?.decoder) element.decoder.write(text);
    else if (element) element.text += text;
  }

  private openElement({ uri, local }: SaxesTagNS): void {
    this.countNode();
    if (this.openElements.length >= maxDepth) {
      refuseDocument(
        `Line ${this.parser.line}: elements are nested deeper than ${maxDepth} levels.`,
      );
    }
    const element: XmlElement = {
      namespace: uri,
      name: local,
      text: "",
      children: [],
    };
    this.isInFileContent =
      local === "content" && this.openElements[1]?.name === "MessageBody";
    if (this.isInFileContent) element.decoder = new Base64Decoder();
    this.root ??= element;
    this.openElements.at(-1)?.children.push(element);
    this.openElements.push(element);
  }
}

/** Parses chunk by chunk and returns the root element, or throws `memo_malformed`. */
export async function readXml(
  chunks: AsyncIterable<Buffer>,
  charset: string | undefined,
): Promise<XmlElement> {
  const builder = new TreeBuilder();
  for await (const text of decodeChunks(chunks, charset)) builder.write(text);
  return builder.end();
}
