import type { RequestHandler } from "express";

import { findPortalUser } from "../auth/portalSessions.js";
import { hashSecret } from "../auth/secrets.js";
import type { Context } from "../context.js";
import type { PortalUser } from "../db/repositories/portalSessions.js";
import { ApiError } from "../errors/ApiError.js";
import { createCookies } from "./cookies.js";
import { createPage, type Page } from "./page.js";

/** Derived from the session token, which no other site can read. */
export function getCsrfToken(sessionToken: string): string {
  return hashSecret(`csrf:${sessionToken}`);
}

/** Runs `handler` for a signed-in user. A POST must carry the session's CSRF token. */
export function requirePortalSession(
  context: Context,
  handler: (page: Page, user: PortalUser) => Promise<void>,
): RequestHandler {
  return async (request, response) => {
    const cookies = createCookies(context.config, request, response);
    const token = cookies.get("session");
    if (!token) {
      return createPage(context, request, response).redirectToPath("");
    }

    const user = await findPortalUser(context, token);
    if (!user) {
      cookies.clear("session");
      return createPage(context, request, response).redirectToPath(
        "",
        "sessionExpired",
      );
    }

    const csrfToken = getCsrfToken(token);
    const submittedToken: unknown = request.body?.csrfToken;
    // Comparing hashes reveals nothing through timing.
    if (
      request.method === "POST" &&
      hashSecret(String(submittedToken)) !== hashSecret(csrfToken)
    ) {
      throw new ApiError(
        "malformed_request",
        "csrfToken is missing or belongs to another session.",
      );
    }
    await handler(
      createPage(context, request, response, { user, csrfToken }),
      user,
    );
  };
}
