import { migrateDatabase } from "../db/migrate.js";
import type { RegisterCommands } from "./command.js";

export const registerMigrateCommand: RegisterCommands = (
  program,
  { getContext, printLine },
) => {
  program
    .command("migrate")
    .description("apply the database migrations")
    .action(async () => {
      const names = await migrateDatabase(getContext().pool);
      for (const name of names) printLine(`Applied ${name}`);
      printLine("The database is up to date.");
    });
};
