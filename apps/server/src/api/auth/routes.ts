import { defineRoute } from "../defineRoute.js";
import { allowAnyone, requireSession } from "../guards.js";
import {
  authorizeQuerySchema,
  callbackQuerySchema,
  refreshRequestSchema,
  serviceInfoSchema,
  sessionRequestSchema,
  sessionSchema,
  tokensSchema,
  userSchema,
} from "./schemas.js";

export const getServiceInfo = defineRoute({
  operationId: "getServiceInfo",
  summary: "Get the eID methods, support number and portal address",
  method: "get",
  path: "/service-info",
  guard: allowAnyone,
  status: 200,
  response: serviceInfoSchema,
});

export const startSignIn = defineRoute({
  operationId: "startSignIn",
  summary: "Redirect the browser to the eID provider",
  method: "get",
  path: "/auth/authorize",
  guard: allowAnyone,
  query: authorizeQuerySchema,
  status: 302,
});

export const finishSignIn = defineRoute({
  operationId: "finishSignIn",
  summary:
    "Redirect to the app with `state` and a single-use `code`, or an `error`: access_denied or an error code",
  method: "get",
  path: "/auth/callback",
  guard: allowAnyone,
  query: callbackQuerySchema,
  status: 302,
});

export const createSession = defineRoute({
  operationId: "createSession",
  summary: "Exchange the sign-in code for a session",
  method: "post",
  path: "/auth/session",
  guard: allowAnyone,
  body: sessionRequestSchema,
  status: 201,
  response: sessionSchema,
});

export const deleteSession = defineRoute({
  operationId: "deleteSession",
  summary: "Sign out",
  method: "delete",
  path: "/auth/session",
  guard: requireSession,
  status: 204,
});

export const refreshSession = defineRoute({
  operationId: "refreshSession",
  summary: "Rotate the refresh token and get a new access token",
  method: "post",
  path: "/auth/refresh",
  guard: allowAnyone,
  body: refreshRequestSchema,
  status: 200,
  response: tokensSchema,
});

export const getCurrentUser = defineRoute({
  operationId: "getCurrentUser",
  summary: "Get the signed-in user",
  method: "get",
  path: "/me",
  guard: requireSession,
  status: 200,
  response: userSchema,
});
