import { layOutTable } from "./tableLayout";

function createCell(text, spans = {}) {
  return { text, columnSpan: 1, rowSpan: 1, ...spans };
}

function getTexts(cellRows) {
  return layOutTable(cellRows).rows.map((slots) =>
    slots.map(({ cell }) => cell?.text),
  );
}

test("keeps a cell in its column below a cell that spans rows", () => {
  const cellRows = [
    [createCell("2027", { rowSpan: 2 }), createCell("January")],
    [createCell("February")],
  ];
  expect(getTexts(cellRows)).toEqual([
    ["2027", "January"],
    [undefined, "February"],
  ]);
});

test("pads a short row", () => {
  const cellRows = [
    [createCell("Total", { columnSpan: 2 })],
    [createCell("Rent")],
  ];
  expect(getTexts(cellRows)).toEqual([["Total"], ["Rent", undefined]]);
});

test("measures a column by its longest word and line", () => {
  const { columns } = layOutTable([
    [createCell("Day care place")],
    [createCell("12,500")],
  ]);
  expect(columns).toEqual([{ longestWordLength: 6, longestLineLength: 14 }]);
});

test("bounds an absurd column span", () => {
  const { columns } = layOutTable([[createCell("Wide", { columnSpan: 1e9 })]]);
  expect(columns).toHaveLength(20);
});
