import express, { type Request, type Response, type Router } from "express";
import type { z } from "zod";

import type { Context } from "../context.js";
import { ApiError } from "../errors/ApiError.js";
import { parseInput } from "../errors/parseInput.js";
import type { Route } from "./defineRoute.js";
import { runMiddleware } from "./runMiddleware.js";

interface RouteInput<Caller, Params, Query, Body> {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

const parseJson = express.json({ limit: "512kb" });

async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  if (!request.is("application/json")) {
    throw new ApiError(
      "unsupported_media_type",
      "Content-Type must be application/json.",
    );
  }
  await runMiddleware(parseJson, request, response);
  return request.body;
}

function parseOptionalInput<Value>(
  schema: z.ZodType<Value> | undefined,
  input: unknown,
): Value {
  // defineRoute infers `undefined` for a part that has no schema.
  return schema ? parseInput(schema, input) : (undefined as Value);
}

interface ApiRouter {
  router: Router;
  handleRoute<Caller, Params, Query, Body, Result>(
    route: Route<Caller, Params, Query, Body, Result>,
    handler: (
      input: RouteInput<Caller, Params, Query, Body>,
    ) => Promise<NoInfer<Result>> | NoInfer<Result>,
  ): void;
}

export function createApiRouter(context: Context): ApiRouter {
  const router = express.Router();
  const handleRoute: ApiRouter["handleRoute"] = (route, handler) => {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ":$1");
    router[route.method](expressPath, async (request, response) => {
      const caller = await route.guard.authenticateRequest(context, request);
      const json = route.body && (await readJsonBody(request, response));
      const result = await handler({
        caller,
        params: parseOptionalInput(route.params, request.params),
        query: parseOptionalInput(route.query, route.query && request.query),
        body: parseOptionalInput(route.body, json),
        request,
        response,
      });
      if (route.response) response.status(route.status).json(result);
      else if (route.status === 204) response.status(204).end();
    });
  };
  return { router, handleRoute };
}
