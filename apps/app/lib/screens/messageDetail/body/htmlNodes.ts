import type { TNode } from "@native-html/render";

import type { TableCell } from "./tableLayout";

const ROW_GROUP_TAGS = ["thead", "tbody", "tfoot"];

interface HtmlCell extends TableCell {
  node: TNode;
}

export function containsTag(node: TNode, tagName: string): boolean {
  return node.children.some(
    (child) => child.tagName === tagName || containsTag(child, tagName),
  );
}

function getText(node: TNode): string {
  return node.type === "text"
    ? node.data
    : node.children.map(getText).join(" ");
}

/** Gives 1 for a missing or invalid attribute. */
export function parsePositiveInteger(attribute: string | undefined): number {
  return Math.max(1, Number.parseInt(attribute ?? "", 10) || 1);
}

function toCell(node: TNode): HtmlCell {
  return {
    node,
    text: getText(node),
    columnSpan: parsePositiveInteger(node.attributes.colspan),
    rowSpan: parsePositiveInteger(node.attributes.rowspan),
  };
}

/** `otherNodes` is the caption, and whatever invalid markup put outside the rows. */
export function readTable(table: TNode): {
  cellRows: HtmlCell[][];
  otherNodes: TNode[];
} {
  const nodes = table.children.flatMap((child) =>
    ROW_GROUP_TAGS.includes(child.tagName ?? "") ? child.children : [child],
  );
  return {
    cellRows: nodes
      .filter(({ tagName }) => tagName === "tr")
      .map((row) => row.children.map(toCell)),
    otherNodes: nodes.filter(({ tagName }) => tagName !== "tr"),
  };
}
