import { expect, test } from "vitest";

import { selectBody } from "../../src/delivery/selectBody.js";

const createMainFile = (mimeType, content) => ({
  role: "main",
  fileName: "Brev",
  mimeType,
  content: Buffer.from(content),
});
const selectFrom = (...files) => selectBody({ body: "", files });
const selectFromHtml = (html) => selectFrom(createMainFile("text/html", html));

const PDF = createMainFile("application/pdf", "%PDF-1.7");
const TEXT = createMainFile("text/plain", "Tekst");
const HTML = createMainFile("text/html", "<p>Side</p>");

test.each([
  ["HTML before text", [PDF, TEXT, HTML], { bodyFormat: "html", body: "Side" }],
  ["text before PDF", [PDF, TEXT], { bodyFormat: "text", body: "Tekst" }],
  ["PDF last", [PDF], { bodyFormat: "pdf", body: "" }],
  [
    "a PDF without a declared type",
    [{ ...PDF, mimeType: "" }],
    { bodyFormat: "pdf" },
  ],
  [
    "no attachment",
    [PDF, { ...HTML, role: "additional" }],
    { bodyFormat: "pdf" },
  ],
  [
    "text before HTML that is only a picture",
    [createMainFile("text/html", "<img src=x>"), TEXT],
    { body: "Tekst" },
  ],
  [
    "text before HTML with too many elements",
    [createMainFile("text/html", "<b>a".repeat(20_001)), TEXT],
    { body: "Tekst" },
  ],
])("selects %s", (_name, files, expected) => {
  expect(selectFrom(...files)).toMatchObject(expected);
});

test.each([
  ["text/plain", Buffer.from("Blåbær\r\n")],
  ["text/plain; charset=iso-8859-1", Buffer.from("Blåbær", "latin1")],
  ["text/plain", Buffer.from("\ufeffBlåbær", "utf16le")],
  [
    "text/html",
    Buffer.from('<meta charset="windows-1252"><p>Bl&aring;bær', "latin1"),
  ],
])("decodes %s in its declared encoding (%#)", (mimeType, bytes) => {
  expect(selectFrom(createMainFile(mimeType, bytes)).body).toBe("Blåbær");
});

test.each([
  '<p onclick="x()" style="background:url(https://example.dk/a)">Hej</p>',
  '<p>Hej<img src="https://example.dk/pixel.gif"></p>',
  "<title>Titel</title><style>p{}</style><p>Hej</p><script>x()</script>",
  '<p>Hej</p><iframe src="https://example.dk"></iframe><link href="https://example.dk/a.css">',
  '<p><a href="javascript:x()">Hej</a></p>',
  '<p><a href="//example.dk">Hej</a></p>',
])("removes active and remote content from %s", (html) => {
  expect(selectFromHtml(html).bodyHtml).toBe("<p>Hej</p>");
});

test("keeps an https link", () => {
  const html = '<a href="https://example.dk/">Betal</a>';
  expect(selectFromHtml(html).bodyHtml).toBe(html);
});

test("separates headings, rows and cells in the plain text", () => {
  const html =
    "<h1>Opgørelse</h1><table><tr><th>År</th><th>Beløb</th></tr><tr><td>2026</td><td>100</td></tr></table>";
  expect(selectFromHtml(html).body).toMatch(
    /^Opgørelse\n\nÅr Beløb ?\n2026 100$/,
  );
});

test("keeps the text of deeply nested elements", () => {
  expect(selectFromHtml(`${"<div>".repeat(5000)}Frist`).body).toBe("Frist");
});
