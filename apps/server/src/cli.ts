import { CliError } from "./cli/command.js";
import { createProgram } from "./cli/program.js";
import { ConfigError, loadConfig } from "./config.js";
import { type Context, createContext } from "./context.js";
import { ApiError } from "./errors/ApiError.js";

let context: Context | undefined;

try {
  await createProgram({
    getContext: () => (context ??= createContext(loadConfig(process.env))),
    printLine: console.log,
  }).parseAsync();
} catch (error) {
  const isRefusal =
    error instanceof CliError ||
    error instanceof ConfigError ||
    error instanceof ApiError;
  if (!isRefusal) throw error;
  console.error(error.message);
  if (error.cause instanceof Error) console.error(error.cause.message);
  process.exitCode = 1;
} finally {
  await context?.pool.end();
}
