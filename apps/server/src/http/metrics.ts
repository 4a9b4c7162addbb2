import { createServer, type Server } from "node:http";

import type { Pool } from "pg";
import { collectDefaultMetrics, Gauge, Histogram, register } from "prom-client";

export const requestDuration = new Histogram({
  name: "kuvert_request_duration_seconds",
  help: "Duration of HTTP requests",
  labelNames: ["method", "route", "status"],
  buckets: [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
});

/** Serves Prometheus metrics. It listens on its own port, which stays private. */
export function createMetricsServer(pool: Pool): Server {
  collectDefaultMetrics();
  new Gauge({
    name: "kuvert_database_waiting_requests",
    help: "Requests that wait for a database connection",
    collect() {
      this.set(pool.waitingCount);
    },
  });
  return createServer((_request, response) => {
    response.setHeader("Content-Type", register.contentType);
    void register.metrics().then((text) => response.end(text));
  });
}
