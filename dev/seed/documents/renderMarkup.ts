import escapeHtml from "escape-html";
import { strToU8, zipSync } from "fflate";

import type { Block } from "./blocks";

function renderTextBlock(block: Block): string {
  if (typeof block === "string") return block;
  if ("heading" in block) return block.heading;
  if ("items" in block) {
    return block.items.map((item) => `• ${item}`).join("\n");
  }
  return block.rows.map((row) => row.join(": ")).join("\n");
}

export function renderText(blocks: Block[]): string {
  return blocks.map(renderTextBlock).join("\n\n");
}

function renderElement(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text).replaceAll("\n", "<br>")}</${tagName}>`;
}

function renderHtmlBlock(block: Block): string {
  if (typeof block === "string") return renderElement("p", block);
  if ("heading" in block) return renderElement("h2", block.heading);
  if ("items" in block) {
    const items = block.items.map((item) => renderElement("li", item));
    return `<ul>${items.join("")}</ul>`;
  }
  const rows = block.rows.map(
    ([label, value]) =>
      `<tr>${renderElement("th", label)}${renderElement("td", value)}</tr>`,
  );
  return `<table>${rows.join("")}</table>`;
}

export function renderHtml(blocks: Block[]): string {
  const body = blocks.map(renderHtmlBlock).join("\n");
  return `<!doctype html><html><head><meta charset="utf-8"></head><body>${body}</body></html>`;
}

const OPEN_XML = "http://schemas.openxmlformats.org";

const DOCX_CONTENT_TYPES = `<Types xmlns="${OPEN_XML}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/>
</Types>`;

const DOCX_RELATIONSHIPS = `<Relationships xmlns="${OPEN_XML}/package/2006/relationships">
<Relationship Id="rId1" Type="${OPEN_XML}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/>
</Relationships>`;

export function renderDocx(blocks: Block[]): Uint8Array {
  const paragraphs = renderText(blocks)
    .split("\n")
    .map((line) => `<w:p><w:r>${renderElement("w:t", line)}</w:r></w:p>`);
  return zipSync({
    "[Content_Types].xml": strToU8(DOCX_CONTENT_TYPES),
    "_rels/.rels": strToU8(DOCX_RELATIONSHIPS),
    "word/document.xml": strToU8(
      `<w:document xmlns:w="${OPEN_XML}/wordprocessingml/2006/main"><w:body>${paragraphs.join("")}</w:body></w:document>`,
    ),
  });
}
