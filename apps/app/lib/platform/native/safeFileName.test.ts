import { toSafeFileName } from "./safeFileName";

test.each([
  ["Afgørelse på klage (1).pdf", "Afgørelse på klage (1).pdf"],
  ["Sag 12/2026 [kopi].pdf", "Sag 12_2026 _kopi_.pdf"],
  ["../../mmkv/plain", "__.._mmkv_plain"],
  ["..", "_"],
  ["", "_"],
])("turns %j into %j", (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test("shortens a long name to 255 bytes and keeps its extension", () => {
  expect(toSafeFileName(`${"ø".repeat(200)}.pdf`)).toBe(
    `${"ø".repeat(125)}.pdf`,
  );
});
