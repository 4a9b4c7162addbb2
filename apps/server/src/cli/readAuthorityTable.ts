import { CsvError, parse } from "csv-parse/sync";
import { decodeBuffer } from "encoding-sniffer";

import type { AuthorityInput } from "../authorities/directory.js";
import { authorityTextSchema } from "./authoritySchema.js";
import { CliError } from "./command.js";

type Field = keyof AuthorityInput;

interface Row {
  lineNumber: number;
  cells: string[];
}

const DELIMITERS = ["\t", ";", ","];

// Column names in lower case, without spaces and punctuation.
const FIELDS_BY_COLUMN = new Map<string, Field>([
  ["cvr", "id"],
  ["cvrnr", "id"],
  ["cvrnummer", "id"],
  ["businessnumber", "id"],
  ["name", "name"],
  ["navn", "name"],
  ["sector", "sector"],
  ["kind", "sector"],
  ["topics", "topics"],
  ["emner", "topics"],
  ["acceptsmessages", "acceptsMessages"],
]);

function getField(column: string): Field | undefined {
  return FIELDS_BY_COLUMN.get(column.toLowerCase().replace(/\P{Letter}/gu, ""));
}

function decodeLines(bytes: Buffer, encoding: string): string[] {
  const lines = decodeBuffer(bytes, { userEncoding: encoding }).split(
    /\r\n|\r|\n/,
  );
  const invalidIndex = lines.findIndex((line) => /[\0\ufffd]/.test(line));
  if (invalidIndex < 0) return lines;
  throw new CliError(
    `Line ${invalidIndex + 1} is not ${encoding} text. Save the sheet as "CSV UTF-8", or pass --encoding windows-1252.`,
  );
}

/** A title may precede the header, and the header decides the delimiter. */
function findHeader(lines: string[]): { lineIndex: number; delimiter: string } {
  for (const [lineIndex, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => {
      const fields = line.split(candidate).map(getField);
      return fields.includes("id") && fields.includes("name");
    });
    if (delimiter) return { lineIndex, delimiter };
  }
  throw new CliError(
    'No line has the columns "cvr" and "name", separated by a comma, semicolon or tab.',
  );
}

function parseRows(lines: string[]): Row[] {
  const { lineIndex, delimiter } = findHeader(lines);
  // Blanked and not removed, so that line numbers stay those of the file.
  const text = lines
    .map((line, index) => (index < lineIndex ? "" : line))
    .join("\n");
  const rows: Row[] = [];
  try {
    parse(text, {
      delimiter,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record: (cells, { lines: lineNumber }) => {
        rows.push({ lineNumber, cells });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new CliError(error.message) : error;
  }
  return rows;
}

/** Returns the authority, or a sentence for each fault. An empty cell counts as omitted. */
function readRow(columns: string[], { cells }: Row): AuthorityInput | string[] {
  if (cells.slice(columns.length).some(Boolean)) {
    return [
      `has ${cells.length} cells, but the header has ${columns.length}. Quote a value that contains the delimiter`,
    ];
  }
  const fields = columns.map(getField);
  const values = fields.flatMap((field, index) =>
    field && cells[index] ? [[field, cells[index]]] : [],
  );
  const result = authorityTextSchema.safeParse({
    id: "",
    name: "",
    ...Object.fromEntries(values),
  });
  if (result.success) return result.data;
  return result.error.issues.map(({ path, message }) => {
    const index = fields.findIndex((field) => field === path[0]);
    return `${columns[index]} "${cells[index] ?? ""}" ${message}`;
  });
}

/** Reads CSV or TSV, or throws a CliError that lists every faulty line. */
export function readAuthorityTable(
  bytes: Buffer,
  encoding: string,
): AuthorityInput[] {
  const [header, ...rows] = parseRows(decodeLines(bytes, encoding));
  if (!header || rows.length === 0) {
    throw new CliError("The file has no rows below its header.");
  }
  const fields = header.cells.map(getField);
  const repeatedIndex = fields.findIndex(
    (field, index) => field && fields.indexOf(field) < index,
  );
  if (repeatedIndex >= 0) {
    throw new CliError(
      `Line ${header.lineNumber}: the column "${header.cells[repeatedIndex]}" repeats an earlier one.`,
    );
  }

  const authorities: AuthorityInput[] = [];
  const lineNumbersById = new Map<string, number>();
  const faults: string[] = [];
  for (const row of rows) {
    const result = readRow(header.cells, row);
    if (Array.isArray(result)) {
      faults.push(
        ...result.map((fault) => `Line ${row.lineNumber}: ${fault}.`),
      );
    } else if (lineNumbersById.has(result.id)) {
      faults.push(
        `Line ${row.lineNumber}: ${result.id} is also on line ${lineNumbersById.get(result.id)}.`,
      );
    } else {
      lineNumbersById.set(result.id, row.lineNumber);
      authorities.push(result);
    }
  }
  if (faults.length > 0) {
    throw new CliError([...faults, "Nothing was imported."].join("\n"));
  }
  return authorities;
}
