import { randomUUID } from "node:crypto";

import { startServerProcess } from "../../scripts/serverProcess.js";

/** Starts src/main.ts as its own process, on the test server's database. */
export function spawnServer(server, environment = {}) {
  return startServerProcess(["--import", "tsx", "src/main.ts"], {
    ...server.environment,
    ...environment,
  });
}

/** A request body for POST /integration/messages. */
export function createDeliveryBody(user, content) {
  return {
    messageUUID: randomUUID(),
    recipient: { type: "person", identifier: user.nationalId },
    subject: "Afgørelse",
    body: "Se bilaget.",
    files: [
      {
        role: "additional",
        fileName: "Bilag.pdf",
        mimeType: "application/pdf",
        content: content.toString("base64"),
      },
    ],
  };
}
