import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { ROOT_DIRECTORY } from "../../dev/backend/settings";

// Zod resolves references only under `$defs`.
const { paths, components } = JSON.parse(
  readFileSync(
    path.join(ROOT_DIRECTORY, "apps/server/openapi.json"),
    "utf8",
  ).replaceAll("#/components/schemas/", "#/$defs/"),
);

interface RequestOptions {
  /** Replaces `{id}` in the route. */
  id?: string;
  query?: Record<string, string>;
  body?: object;
  headers?: Record<string, string>;
}

/** Returns the body, or throws if openapi.json does not describe the response. */
async function readDocumentedBody(route: string, response: Response) {
  const [method = "", template = ""] = route.split(" ");
  const { responses } = paths[template][method.toLowerCase()];
  const documented = responses[response.ok ? response.status : "default"];
  if (!documented) {
    throw new Error(`${route} has no documented status ${response.status}.`);
  }
  const [mediaType = ""] = (response.headers.get("Content-Type") ?? "").split(
    ";",
  );
  if (!mediaType.endsWith("json")) return response.text();
  const { schema } = documented.content[mediaType];
  const body = await response.json();
  z.fromJSONSchema({ ...schema, $defs: components.schemas }).parse(body);
  return body;
}

/** The client takes routes as openapi.json names them: `GET /messages/{id}`. */
export function createDocumentedClient(baseUrl: string, accessToken: string) {
  return async (
    route: string,
    { id = "", query, body, headers }: RequestOptions = {},
  ) => {
    const [method, routePath] = route.replace("{id}", id).split(" ");
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(
      `${baseUrl}${routePath}?${new URLSearchParams(query)}`,
      {
        method,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          ...(isJson && { "Content-Type": "application/json" }),
          ...headers,
        },
        body: body instanceof FormData ? body : JSON.stringify(body),
      },
    );
    return {
      status: response.status,
      body: await readDocumentedBody(route, response),
    };
  };
}
