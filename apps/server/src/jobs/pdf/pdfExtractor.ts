import { type ChildProcess, fork } from "node:child_process";
import { join } from "node:path";

import { Mutex } from "async-mutex";

import { DELIVERY_LIMITS } from "../../delivery/limits.js";
import { truncateText } from "../../text/characters.js";
import { MINUTE_MS } from "../../time.js";
import { reflowPages, type TextPage } from "./reflow.js";

export interface ExtractorResponse {
  pages: TextPage[];
  needsRestart: boolean;
}

interface ExtractorLimits {
  timeoutMs: number;
  maxMemoryBytes: number;
}

const { bodyMaxCharacters } = DELIVERY_LIMITS;
const START_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

const ENTRY_PATH = join(import.meta.dirname, "extractorProcess.js");

/** Resolves to null if the process ends first, or is killed after `timeoutMs`. */
function waitForResponse(
  child: ChildProcess,
  timeoutMs: number,
): Promise<ExtractorResponse | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => child.kill("SIGKILL"), timeoutMs);
    const handleExit = (): void => finishWaiting(null);
    function finishWaiting(response: ExtractorResponse | null): void {
      clearTimeout(timer);
      child
        .off("message", finishWaiting)
        .off("exit", handleExit)
        .off("error", handleExit);
      resolve(response);
    }
    child
      .on("message", finishWaiting)
      .on("exit", handleExit)
      .on("error", handleExit);
  });
}

async function startProcess(maxMemoryBytes: number): Promise<ChildProcess> {
  const child = fork(
    ENTRY_PATH,
    [String(maxMemoryBytes), String(bodyMaxCharacters)],
    {
      execArgv: [],
      // It parses untrusted files, so it gets no secrets and cannot write to the log.
      env: {},
      stdio: "ignore",
      serialization: "advanced",
    },
  );
  // Without a listener, a failed write to a killed process would end the server.
  child.on("error", () => child.kill("SIGKILL"));
  if (!(await waitForResponse(child, START_TIMEOUT_MS))) {
    throw new Error("The PDF extractor process did not start.");
  }
  child.unref();
  child.channel?.unref();
  return child;
}

/**
 * Returns a function that reads PDFs one at a time in a child process, which is
 * reused because loading pdf.js takes far longer than reading a letter. A PDF
 * that is unreadable gives "", and one that exceeds a limit gives null.
 */
export function createPdfExtractor(
  limits: ExtractorLimits,
): (bytes: Buffer) => Promise<string | null> {
  const mutex = new Mutex();
  let child: ChildProcess | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  function stopProcess(): void {
    child?.kill("SIGKILL");
    child = undefined;
  }

  async function extractPdfText(bytes: Buffer): Promise<string | null> {
    clearTimeout(idleTimer);
    if (!child?.connected) child = await startProcess(limits.maxMemoryBytes);
    child.send(bytes);
    const response = await waitForResponse(child, limits.timeoutMs);
    if (!response || response.needsRestart) stopProcess();
    idleTimer = setTimeout(stopProcess, IDLE_TIMEOUT_MS).unref();
    return (
      response && truncateText(reflowPages(response.pages), bodyMaxCharacters)
    );
  }

  return (bytes) => mutex.runExclusive(() => extractPdfText(bytes));
}
