// The child process of pdfExtractor.ts. It is JavaScript so that it runs without
// a TypeScript loader, under which pdf.js takes five times the time and memory.
import process from "node:process";
import { Worker } from "node:worker_threads";

import { readPdfPages } from "./readPdfPages.js";

/** @import { ExtractorResponse } from "./pdfExtractor.js" */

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
const maxCharacters = Number(process.argv[3]);

new Worker(WATCHDOG_SOURCE, {
  eval: true,
  workerData: { maxMemoryBytes, parentId: process.ppid },
}).unref();

/** @param {ExtractorResponse["pages"]} pages */
function sendResponse(pages) {
  // Otherwise the next file would be blamed for the memory that this one took.
  const needsRestart = process.memoryUsage.rss() > maxMemoryBytes / 2;
  process.send?.({ pages, needsRestart });
}

// A signal to the whole process group must not fail the PDF in progress.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
process.on("message", (/** @type {Uint8Array} */ bytes) => {
  readPdfPages(bytes, maxCharacters).then(sendResponse, () => sendResponse([]));
});
// The first response says that pdf.js is loaded.
sendResponse([]);
