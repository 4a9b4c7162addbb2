import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { ApiError } from "../../src/errors/ApiError.js";
import { encodeBase64 } from "../support/deliveries.js";
import { createMemo, createMemoFile, readDocument } from "../support/memos.js";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };

describe("properties", () => {
  const chunkSizes = fc.integer({ min: 1, max: 700 });

  test("a file's bytes survive any base64 wrapping and chunking", async () => {
    const contents = fc.uint8Array({
      minLength: 1,
      maxLength: 3000,
      size: "max",
    });
    const separators = fc.constantFrom(
      "",
      "\n",
      "\r\n",
      "&#13;\n",
      "&#xD;&#xA;",
      "\n\t",
      "<!-- -->",
    );
    const property = fc.asyncProperty(
      contents,
      separators,
      fc.integer({ min: 1, max: 80 }),
      chunkSizes,
      async (bytes, separator, width, chunkSize) => {
        const content = encodeBase64(bytes)
          .match(new RegExp(`.{1,${width}}`, "g"))
          .join(separator);
        const { files } = await readDocument(
          createMemo({ mainDocument: createMemoFile({ content }) }),
          chunkSize,
        );
        expect(files[0].content.equals(bytes)).toBe(true);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test("ReplyData keeps any text", async () => {
    const characters = fc.constantFrom(..."aæØ€😀 \n\t<>&\"'");
    const texts = fc.string({ unit: characters, maxLength: 600, size: "max" });
    const property = fc.asyncProperty(
      texts,
      chunkSizes,
      async (comment, chunkSize) => {
        const escaped = comment.replace(
          /[<>&]/g,
          (character) => `&#${character.charCodeAt(0)};`,
        );
        const header = `<ReplyData><comment>${escaped}</comment></ReplyData>`;
        expect(
          (await readDocument(createMemo({ header }), chunkSize)).replyData,
        ).toEqual([{ comment }]);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test("every truncation is refused", async () => {
    const bytes = Buffer.from(createMemo());
    const property = fc.asyncProperty(
      fc.nat(bytes.length - 1),
      async (length) => {
        await expect(
          readDocument(bytes.subarray(0, length)),
        ).rejects.toMatchObject({ code: "memo_malformed" });
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test("a changed byte never causes an internal error", async () => {
    const bytes = Buffer.from(createMemo());
    const property = fc.asyncProperty(
      fc.nat(bytes.length - 1),
      fc.nat(255),
      (index, value) =>
        readDocument(bytes.with(index, value)).then(
          () => true,
          (error) => error instanceof ApiError && error.status < 500,
        ),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
