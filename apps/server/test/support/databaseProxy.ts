import { once } from "node:events";
import { connect, createServer } from "node:net";

/** A TCP proxy in front of the test database, whose connections a test can cut. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isConnected = true;

  const proxy = createServer((client) => {
    if (!isConnected) return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket);
      socket
        .on("error", () => socket.destroy())
        .on("close", () => peer.destroy())
        .pipe(peer);
    }
  }).listen(0, "127.0.0.1");
  await once(proxy, "listening");

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: url.href,
    cutConnections() {
      isConnected = false;
      for (const socket of sockets) socket.destroy();
    },
    acceptConnections() {
      isConnected = true;
    },
    close: () => proxy.close(),
  };
}
