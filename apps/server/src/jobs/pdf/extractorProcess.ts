// The child process of pdfExtractor.ts. Its argument is the memory limit in bytes.
import { Worker } from "node:worker_threads";

import type { ExtractorResponse } from "./pdfExtractor.js";
import { readPdfText } from "./readPdfText.js";

// V8's heap limit ignores buffers, which is where a decompression bomb goes, and
// parsing blocks this thread. So a second thread watches the process's memory.
// It also ends a process that is stuck after its parent has died.
const WATCHDOG_SOURCE = `
  const { maxMemoryBytes, parentId } = require("node:worker_threads").workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxMemoryBytes || process.ppid !== parentId) {
      process.kill(process.pid, "SIGKILL");
    }
  }, 50);`;

const maxMemoryBytes = Number(process.argv[2]);

new Worker(WATCHDOG_SOURCE, {
  eval: true,
  execArgv: [],
  workerData: { maxMemoryBytes, parentId: process.ppid },
}).unref();

function respond(text: string): void {
  const response: ExtractorResponse = {
    text,
    // Otherwise the next file would be blamed for the memory that this one took.
    needsRestart: process.memoryUsage.rss() > maxMemoryBytes / 2,
  };
  process.send?.(response);
}

// A signal to the whole process group must not make a readable PDF count as unreadable.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
process.on("message", (bytes: Uint8Array) => {
  readPdfText(bytes).then(respond, () => respond(""));
});
// The first response says that pdf.js is loaded.
respond("");
