import { migrateDatabase } from "../db/migrate.js";
import type { RegisterCommands } from "./command.js";

export const registerMigrateCommand: RegisterCommands = (
  program,
  { getContext, print },
) => {
  program
    .command("migrate")
    .description("apply the database migrations")
    .action(async () => {
      const names = await migrateDatabase(getContext().pool);
      for (const name of names) print(`Applied ${name}`);
      print("The database is up to date.");
    });
};
