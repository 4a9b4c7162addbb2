import { createProgram } from "../../src/cli/program.js";

/** Runs an operator command on the test server's database, and returns the printed lines. */
export async function runCli(server, commandArguments) {
  const lines = [];
  await createProgram({
    getContext: () => server.context,
    printLine: (line) => lines.push(line),
  }).parseAsync(commandArguments, { from: "user" });
  return lines;
}
