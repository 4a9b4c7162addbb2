import type { RequestHandler } from "express";
import type { Logger } from "pino";

import { requestDuration } from "./metrics.js";

/**
 * Logs and times each request by its route pattern. The URL is left out,
 * because it can hold a search term or a sign-in code.
 */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on("close", () => {
      const durationMs =
        Math.round((performance.now() - startTime) * 100) / 100;
      const labels = {
        method: request.method,
        route: request.route
          ? `${request.baseUrl ?? ""}${request.route.path}`
          : "unmatched",
        status: response.statusCode,
      };
      requestDuration.observe(labels, durationMs / 1000);
      logger.info(
        {
          ...labels,
          durationMs,
          code: response.locals.errorCode,
          completed: response.writableFinished,
        },
        "Request",
      );
    });
    next();
  };
}
