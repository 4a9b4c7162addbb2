import { once } from "node:events";
import type { Server } from "node:http";

export interface RunningService {
  port: number;
  url: string;
  close: () => Promise<void>;
}

/** Binds `server` to the loopback interface. Port 0 selects a free port. */
export async function listenOnLoopback(
  server: Server,
  port: number,
): Promise<RunningService> {
  // On a busy machine a client can reuse a socket just as it times out.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, "127.0.0.1"), "listening");
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`The server for port ${port} has no TCP address.`);
  }
  return {
    port: address.port,
    url: `http://localhost:${address.port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
