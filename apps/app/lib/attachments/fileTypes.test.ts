import { getFileKind, stripBidiControls } from "./fileTypes";

test.each([
  ["application/pdf", "pdf"],
  ["Application/PDF; version=1.7", "pdf"],
  ["image/jpeg", "image"],
  ["image/svg+xml", "other"],
  ["text/html", "other"],
])("treats %s as %s", (mimeType, expectedKind) => {
  expect(getFileKind(mimeType)).toBe(expectedKind);
});

test("removes a right-to-left override that hides the extension", () => {
  expect(stripBidiControls("Faktura\u202efdp.exe")).toBe("Fakturafdp.exe");
});
