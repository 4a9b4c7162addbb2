import type { AxiosRequestConfig } from "axios";

import type { JsonClient, Method } from "./routeTypes";

interface UntypedOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export type JsonRequest = Omit<AxiosRequestConfig, "signal" | "headers"> &
  Pick<UntypedOptions, "signal" | "headers">;

/** Replaces each `{name}` in `route` with the encoded parameter. */
export function buildPath(
  route: string,
  parameters: Record<string, string> = {},
): string {
  return route.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(parameters[name] ?? ""),
  );
}

export function createJsonClient(
  sendRequest: (request: JsonRequest) => Promise<unknown>,
): JsonClient {
  function createMethod(
    method: Method,
  ): (route: string, options?: UntypedOptions) => Promise<unknown> {
    return (route, { path, query, body, headers, signal } = {}) =>
      sendRequest({
        method,
        url: buildPath(route, path),
        params: query,
        data: body,
        headers,
        signal,
      });
  }

  // The server's tests check its responses against the same openapi.json.
  return {
    get: createMethod("get"),
    post: createMethod("post"),
    patch: createMethod("patch"),
    delete: createMethod("delete"),
  } as JsonClient;
}
