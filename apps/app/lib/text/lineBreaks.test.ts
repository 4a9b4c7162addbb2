import { addLineBreakHints, hyphenateLongWords } from "./lineBreaks";

const FONT_SIZE = 16;

function showBreaks(text: string) {
  return text.replaceAll("\u00ad", "~").replaceAll("\u200b", "|");
}

describe("hyphenateLongWords", () => {
  test.each([
    ["Din ejendomsvurdering", "Din ejen~doms~vur~de~ring"],
    ["(ejendomsvurdering).", "(ejen~doms~vur~de~ring)."],
  ])("hyphenates only the long word in %s", (text, expected) => {
    expect(showBreaks(hyphenateLongWords(text, FONT_SIZE))).toBe(expected);
  });

  test.each([
    [16, "borgerportalen"],
    [20, "bor~ger~por~ta~len"],
  ])("at font size %i gives %s", (fontSize, expected) => {
    expect(showBreaks(hyphenateLongWords("borgerportalen", fontSize))).toBe(
      expected,
    );
  });

  test.each([
    "borgerservice@aarhuskommune.dk",
    "https://vurderingsportalen.dk/ejendomsvurdering",
    "vurderingsportalen.dk",
    "DK5000400440116243",
  ])("leaves %s unchanged", (text) => {
    expect(hyphenateLongWords(text, FONT_SIZE)).toBe(text);
  });
});

describe("addLineBreakHints", () => {
  test.each([
    ["Before your examination.pdf", "Before your examination|.pdf"],
    ["ejendomsvurdering.pdf", "ejen~doms~vur~de~ring|.pdf"],
    ["bilag_til_afgørelse.pdf", "bilag|_til|_afgørelse|.pdf"],
    ["Kort.pdf", "Kort.pdf"],
    ["1.234.567.890,00", "1.234.567.890,00"],
  ])("breaks %s as %s", (text, expected) => {
    expect(showBreaks(addLineBreakHints(text, FONT_SIZE))).toBe(expected);
  });

  test("keeps a support code on one line", () => {
    expect(addLineBreakHints("Code NET-01", FONT_SIZE)).toBe(
      "Code NET-\u206001",
    );
  });
});
