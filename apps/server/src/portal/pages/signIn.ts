import express, { type Router } from "express";

import { eidMethodSchema } from "../../api/auth/schemas.js";
import { createEidProvider, getEidMethods } from "../../auth/eidProvider.js";
import {
  createPortalSession,
  endPortalSession,
  findPortalUser,
} from "../../auth/portalSessions.js";
import { generateSecret, hashSecret } from "../../auth/secrets.js";
import { startSignIn } from "../../auth/signIn.js";
import type { Context } from "../../context.js";
import { ApiError } from "../../errors/ApiError.js";
import type { NoticeName } from "../notices.js";
import { createPage } from "../page.js";
import { requirePortalSession } from "../session.js";

const ERROR_NOTICES = new Map<unknown, NoticeName>([
  ["access_denied", "signInCancelled"],
  ["eid_unavailable", "signInUnavailable"],
  ["service_unavailable", "signInUnavailable"],
  ["rate_limited", "signInUnavailable"],
  ["national_id_missing", "nationalIdMissing"],
]);

export function createSignInPages(context: Context): Router {
  const router = express.Router();
  const provider = createEidProvider(context.config);

  router.get("/", async (request, response) => {
    const page = createPage(context, request, response);
    const token = page.cookies.get("session");
    if (token && (await findPortalUser(context, token))) {
      return page.redirectToPath("/devices");
    }
    page.renderView("welcome", {
      title: page.text.welcome.title,
      eidMethods: getEidMethods(context.config),
    });
  });

  // Reached by a link: `form-action 'self'` would stop a form's redirect to the provider.
  router.get("/sign-in", async (request, response) => {
    const page = createPage(context, request, response);
    // The verifier stays in this browser, so no other browser can redeem the code.
    const codeVerifier = generateSecret();
    page.cookies.set("sign-in", codeVerifier);
    response.redirect(
      await startSignIn(context, provider, {
        client: "portal",
        clientRedirectUri: `${context.config.publicUrl}/portal/sign-in/complete`,
        clientState: null,
        clientCodeChallenge: hashSecret(codeVerifier),
        method: eidMethodSchema.catch("current").parse(request.query.method),
        uiLocales: page.language,
        address: request.ip,
      }),
    );
  });

  router.get("/sign-in/complete", async (request, response) => {
    const page = createPage(context, request, response);
    const { code, error } = request.query;
    const codeVerifier = page.cookies.get("sign-in");
    page.cookies.clear("sign-in");
    if (typeof code !== "string" || !codeVerifier) {
      return page.redirectToPath(
        "",
        ERROR_NOTICES.get(error) ?? "signInFailed",
      );
    }

    page.cookies.set(
      "session",
      await createPortalSession(context, code, codeVerifier),
    );
    page.redirectToPath("/devices");
  });

  // /auth/callback sends the browser here when it has no client to return to.
  router.get("/sign-in/interrupted", () => {
    throw new ApiError(
      "sign_in_expired",
      "The sign-in is unknown, used or expired.",
    );
  });

  router.post(
    "/sign-out",
    requirePortalSession(context, async (page) => {
      await endPortalSession(context, page.cookies.get("session") ?? "");
      page.cookies.clear("session");
      page.redirectToPath("", "signedOut");
    }),
  );

  return router;
}
