import { mkdir, readFile, writeFile } from "node:fs/promises";

import generateTypes, { astToString } from "openapi-typescript";

const DOCUMENT_URL = new URL("../../apps/server/openapi.json", import.meta.url);
const OUTPUT_DIRECTORY = new URL(
  "../../apps/app/lib/api/generated/",
  import.meta.url,
);
const HEADER = "// Generated from openapi.json by `npm run generate:api`.\n\n";

async function writeGeneratedFile(
  fileName: string,
  source: string,
): Promise<void> {
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), HEADER + source);
}

const document = JSON.parse(await readFile(DOCUMENT_URL, "utf8"));
const limits = JSON.stringify(document["x-limits"], null, 2);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await writeGeneratedFile(
  "schema.ts",
  astToString(
    await generateTypes(DOCUMENT_URL, {
      rootTypes: true,
      rootTypesNoSchemaPrefix: true,
    }),
  ),
);
await writeGeneratedFile(
  "limits.ts",
  `export const LIMITS = ${limits} as const;\n`,
);
