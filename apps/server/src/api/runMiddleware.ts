import type { Request, Response } from "express";

/** Runs a body-reading middleware from inside a handler. */
export function runMiddleware(
  middleware: (
    request: Request,
    response: Response,
    next: (error?: unknown) => void,
  ) => unknown,
  request: Request,
  response: Response,
): Promise<void> {
  return new Promise((resolve, reject) => {
    middleware(request, response, (error) =>
      error ? reject(error) : resolve(),
    );
  });
}
