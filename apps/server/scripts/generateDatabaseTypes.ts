// Writes src/db/generated/schema.ts from a freshly migrated database.
import { Cli } from "kysely-codegen";

import { migrateDatabase } from "../src/db/migrate.js";
import { createPool } from "../src/db/pool.js";
import { createLogger } from "../src/logger.js";
import { createTemporaryDatabase } from "./temporaryDatabase.js";

const database = await createTemporaryDatabase();
try {
  const pool = createPool(database.url, 2, createLogger("warn"));
  await migrateDatabase(pool).finally(() => pool.end());
  await new Cli().generate({
    url: database.url,
    dialect: "postgres",
    outFile: "src/db/generated/schema.ts",
    includePattern: "public.*",
    camelCase: true,
    dateParser: "string",
    customImports: {
      ActionLink: "../../api/messages/schemas.js",
      InboxPayload: "../jsonColumns.js",
      ReplyContext: "../jsonColumns.js",
      StoredQuote: "../jsonColumns.js",
    },
    overrides: {
      columns: {
        "inbox_entries.payload": "InboxPayload",
        "message_details.action_links":
          "ColumnType<ActionLink[], string | undefined, string>",
        "message_details.quote": "StoredQuote | null",
        "message_details.reply_context": "ReplyContext | null",
      },
    },
  });
} finally {
  await database.dropDatabase();
}
