import { Agent } from "node:http";

import supertest from "supertest";
import { expect } from "vitest";

import {
  integrationProblemSchema,
  problemSchema,
} from "../../src/api/commonSchemas.js";
import { ROUTES } from "../../src/api/openApi.js";

const agent = new Agent({ keepAlive: true });

const ROUTE_PATTERNS = ROUTES.map((route) => ({
  route,
  pattern: new RegExp(`^${route.path.replace(/\{\w+\}/g, "[^/]+")}$`),
}));

function findRoute(method, url) {
  const [path] = url.split("?");
  return ROUTE_PATTERNS.find(
    ({ route, pattern }) => route.method === method && pattern.test(path),
  )?.route;
}

function getResponseSchema(route, status) {
  if (status < 400) return route?.response;
  return route?.guard.securityScheme === "authorityKey"
    ? integrationProblemSchema
    : route && problemSchema;
}

/** The server does not validate its responses, so every test does. */
function assertDocumented(route, response) {
  const schema = getResponseSchema(route, response.status);
  if (!schema || Buffer.isBuffer(response.body)) return;
  expect(JSON.parse(JSON.stringify(schema.parse(response.body)))).toEqual(
    response.body,
  );
}

/** Supertest requests with a bearer token: `await client.post(path, body)`. */
export function createClient(baseUrl, bearerToken?) {
  const createRequest = (method) => (path, body?) => {
    const request = supertest(baseUrl)[method](path).agent(agent);
    if (bearerToken) request.auth(bearerToken, { type: "bearer" });
    if (body !== undefined) request.send(body);
    return request.expect((response) =>
      assertDocumented(findRoute(method, path), response),
    );
  };
  return {
    get: createRequest("get"),
    post: createRequest("post"),
    patch: createRequest("patch"),
    delete: createRequest("delete"),
  };
}
