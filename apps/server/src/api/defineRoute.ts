import type { z } from "zod";

import type { Guard } from "./guards.js";

export interface Route<
  Caller = unknown,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  operationId: string;
  summary: string;
  method: "get" | "post" | "patch" | "delete";
  /** In OpenAPI notation: `/messages/{id}`. */
  path: string;
  guard: Guard<Caller>;
  params?: z.ZodType<Params> & z.ZodObject;
  query?: z.ZodType<Query> & z.ZodObject;
  /** A JSON body, read after the guard has passed. */
  body?: z.ZodType<Body>;
  /** Documents a body that the handler reads from the request itself. */
  streamedBody?: { mediaType: string; schema: z.ZodType };
  status: 200 | 201 | 204 | 302;
  /** A JSON response. Without it, and unless `status` is 204, the handler responds. */
  response?: z.ZodType<Result>;
  /** Documents a response that the handler streams. */
  streamedResponseType?: string;
}

/** Declares a route once, for validation, handler types and openapi.json. */
export function defineRoute<
  Caller,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(
  route: Route<Caller, Params, Query, Body, Result>,
): Route<Caller, Params, Query, Body, Result> {
  return route;
}
