import { expect, test } from "vitest";

import { readAuthorityTable } from "../../src/cli/readAuthorityTable.js";

const readTable = (content, encoding = "utf-8") =>
  readAuthorityTable(Buffer.from(content), encoding);

const EXPECTED = [{ id: "10000001", name: "Nævnet, Ærø" }];
const TSV = "cvr\tname\n10000001\tNævnet, Ærø\n";

test.each([
  ["tabs", TSV],
  ["commas and quotes", '"cvr","name"\n"10000001","Nævnet, Ærø"'],
  [
    "semicolons, CRLF and a byte order mark",
    "\ufeffcvr;name\r\n10000001;Nævnet, Ærø\r\n",
  ],
  ["UTF-16", Buffer.from(`\ufeff${TSV}`, "utf16le")],
  [
    "a title and empty rows",
    "Myndigheder 2027;\n;\ncvr;name\n\n10000001;Nævnet, Ærø\n;\n",
  ],
  [
    "Danish headers in another order",
    "Navn;Note;CVR-nummer\nNævnet, Ærø;ny;DK 10 00 00 01",
  ],
])("reads a file with %s", (_name, content) => {
  expect(readTable(content)).toEqual(EXPECTED);
});

test("reads the encoding that the operator names", () => {
  expect(readTable(Buffer.from(TSV, "latin1"), "windows-1252")).toEqual(
    EXPECTED,
  );
});

test.each([
  ["Line 2 is not utf-8 text", Buffer.from(TSV, "latin1")],
  ['No line has the columns "cvr" and "name"', "10000001,Nævnet"],
  [
    'Line 4: cvr "1,00E+07" must be a business number',
    "Titel\ncvr;name\n\n1,00E+07;Nævnet",
  ],
  [
    'Line 2: sector "bank" must be one of',
    "cvr;name;sector\n10000001;Nævnet;bank",
  ],
  ["Line 2: has 3 cells", "cvr,name\n10000001,Nævnet, Ærø"],
  ["Line 3: 10000001 is also on line 2", "cvr,name\n10000001,A\n10000001,B"],
  ["Quote Not Closed", 'cvr,name\n10000001,"Nævnet'],
])("refuses with %j", (message, content) => {
  expect(() => readTable(content)).toThrow(message);
});
