import { MAX_BLOCK_COUNT, splitParagraphs } from "./splitParagraphs";

test("splits at blank lines and keeps single line breaks", () => {
  expect(
    splitParagraphs("Dear Mette\r\n \r\n\r\nRegards\r\nThe clinic\n"),
  ).toEqual(["Dear Mette", "Regards\nThe clinic"]);
});

test("bounds the block count of a long text and loses none of it", () => {
  const text = Array.from({ length: 1001 }, (_, index) => index).join("\n\n");
  const blocks = splitParagraphs(text);
  expect(blocks.length).toBeLessThanOrEqual(MAX_BLOCK_COUNT);
  expect(blocks.join("\n\n")).toBe(text);
});
