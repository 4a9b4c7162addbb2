import { groupAttachments } from "./groupAttachments";

const html = { role: "main", mimeType: "text/html" };
const pdf = { role: "main", mimeType: "application/pdf" };
const map = { role: "additional", mimeType: "application/pdf" };

test("offers a main PDF as the official version beside an HTML body", () => {
  expect(
    groupAttachments({
      body: "Text",
      bodyFormat: "html",
      attachments: [html, pdf, map],
    }),
  ).toEqual({
    originals: [pdf],
    attachments: [map],
    bodySources: [html],
  });
});

test("offers a main file that gave no body as the official version", () => {
  const { originals } = groupAttachments({
    body: "",
    bodyFormat: "text",
    attachments: [html],
  });
  expect(originals).toEqual([html]);
});
