import type { Command } from "commander";
import type { z } from "zod";

import type { Context } from "../context.js";

/** What a command module gets. Tests pass their own. */
export interface CliEnvironment {
  /** Reads the configuration on first use, so that `--help` needs none. */
  getContext(): Context;
  printLine(line: string): void;
}

export type RegisterCommands = (
  program: Command,
  environment: CliEnvironment,
) => void;

/** A refusal that is printed without a stack trace, with exit code 1. */
export class CliError extends Error {}

/** Parses one argument, or throws a CliError that starts with `name`. */
export function parseArgument<Value>(
  name: string,
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new CliError(`${name}: ${result.error.issues[0]?.message}`);
}

/** Prints tab-separated rows, which `column -t` aligns and a spreadsheet reads. */
export function printRows(
  { printLine }: CliEnvironment,
  header: string[],
  rows: string[][],
): void {
  for (const row of [header, ...rows]) printLine(row.join("\t"));
}
