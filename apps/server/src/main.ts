import { once } from "node:events";
import { createServer, type Server } from "node:http";

import { createApp } from "./app.js";
import { ConfigError, loadConfig } from "./config.js";
import { createContext } from "./context.js";
import { createMetricsServer } from "./http/metrics.js";
import { startJobRunner } from "./jobs/runner.js";

const SHUTDOWN_TIMEOUT_MS = 20_000;
// Longer than a proxy's usual 60 seconds, so that the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Lets requests in progress finish, up to the shutdown timeout. */
async function closeServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
  const deadlineTimer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const context = createContext(config);

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context),
  );
  await once(server.listen(config.port, config.host), "listening");
  const servers = [server];
  if (config.metricsPort !== undefined) {
    servers.push(
      createMetricsServer(context.pool).listen(config.metricsPort, config.host),
    );
  }
  const jobRunner = await startJobRunner(context);
  context.logger.info({ address: server.address() }, "Listening");

  await Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  context.logger.info("Shutting down");
  await Promise.all([...servers.map(closeServer), jobRunner.stopRunner()]);
  await context.pool.end();
}

try {
  await main();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
