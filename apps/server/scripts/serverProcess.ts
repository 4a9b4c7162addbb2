import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { createInterface } from "node:readline";

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the exit code, which is null if the signal ended the process. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Runs Node in the server's directory on a free port, and waits for the log
 * line that gives the address.
 */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: join(import.meta.dirname, ".."),
    env: { ...process.env, ...environment, PORT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "exit").then(() => child.exitCode);

  for await (const line of createInterface(child.stdout)) {
    const port: unknown = JSON.parse(line).address?.port;
    if (!port) continue;
    // Discards the rest of the log, which would otherwise fill the pipe.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${port}`,
      pid: child.pid,
      stopProcess(signal = "SIGTERM") {
        child.kill(signal);
        return exitCode;
      },
    };
  }
  throw new Error(
    `node ${nodeArguments.join(" ")} exited with code ${await exitCode} before it listened.`,
  );
}
