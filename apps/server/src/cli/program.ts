import { Command } from "commander";

import { registerAuthorityCommands } from "./authorityCommands.js";
import type { CliEnvironment } from "./command.js";
import { registerDeviceCommands } from "./deviceCommands.js";
import { registerGrantCommands } from "./grantCommands.js";
import { registerKeyCommands } from "./keyCommands.js";
import { registerMigrateCommand } from "./migrateCommand.js";
import { registerOrganisationCommands } from "./organisationCommands.js";

export function createProgram(environment: CliEnvironment): Command {
  const program = new Command("kuvert")
    .description(
      "The operator's commands. They read the server's environment variables.",
    )
    .showHelpAfterError();
  registerMigrateCommand(program, environment);
  registerAuthorityCommands(program, environment);
  registerKeyCommands(program, environment);
  registerDeviceCommands(program, environment);
  registerOrganisationCommands(program, environment);
  registerGrantCommands(program, environment);
  return program;
}
