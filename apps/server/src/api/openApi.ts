import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";

import { LIMITS } from "../limits.js";
import * as attachmentRoutes from "./attachments/routes.js";
import * as authRoutes from "./auth/routes.js";
import * as authorityRoutes from "./authorities/routes.js";
import { integrationProblemSchema, problemSchema } from "./commonSchemas.js";
import type { Route } from "./defineRoute.js";
import * as deviceRoutes from "./devices/routes.js";
import * as folderRoutes from "./folders/routes.js";
import * as integrationRoutes from "./integration/routes.js";
import * as mailboxRoutes from "./mailboxes/routes.js";
import * as messageRoutes from "./messages/routes.js";

export const ROUTES: Route[] = [
  authRoutes,
  deviceRoutes,
  mailboxRoutes,
  folderRoutes,
  messageRoutes,
  attachmentRoutes,
  authorityRoutes,
  integrationRoutes,
].flatMap((routes) => Object.values<Route>(routes));

type Content = NonNullable<
  NonNullable<RouteConfig["request"]>["body"]
>["content"];

function describeRequestContent({
  body,
  streamedBody,
}: Route): Content | undefined {
  if (body) return { "application/json": { schema: body } };
  return (
    streamedBody && {
      [streamedBody.mediaType]: { schema: streamedBody.schema },
    }
  );
}

function describeResponseContent({
  response,
  streamedResponseType,
}: Route): Content | undefined {
  if (response) return { "application/json": { schema: response } };
  if (!streamedResponseType) return undefined;
  return {
    [streamedResponseType]: { schema: { type: "string", format: "binary" } },
  };
}

function describeRoute(route: Route): RouteConfig {
  const { securityScheme } = route.guard;
  const content = describeRequestContent(route);
  const errorSchema =
    securityScheme === "authorityKey"
      ? integrationProblemSchema
      : problemSchema;
  return {
    operationId: route.operationId,
    summary: route.summary,
    method: route.method,
    path: route.path,
    security: securityScheme ? [{ [securityScheme]: [] }] : [],
    request: {
      params: route.params,
      query: route.query,
      body: content && { required: true, content },
    },
    responses: {
      [route.status]: {
        description: "Success",
        content: describeResponseContent(route),
      },
      default: {
        description: "Problem details (RFC 9457)",
        content: { "application/problem+json": { schema: errorSchema } },
      },
    },
  };
}

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", {
    type: "http",
    scheme: "bearer",
  });
  registry.registerComponent("securitySchemes", "authorityKey", {
    type: "http",
    scheme: "bearer",
  });
  registry.registerComponent("securitySchemes", "deviceSecret", {
    type: "apiKey",
    in: "header",
    name: "X-Device-Secret",
  });
  for (const route of ROUTES) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Kuvert API", version: "1.0.0" },
    "x-limits": LIMITS,
  });
}
