import type { ErrorRequestHandler, Router } from "express";

import { createEidProvider, getEidMethods } from "../../auth/eidProvider.js";
import { describeUser } from "../../auth/profile.js";
import { refreshSession } from "../../auth/refreshTokens.js";
import { createSession, endSession } from "../../auth/sessions.js";
import { finishSignIn, startSignIn } from "../../auth/signIn.js";
import type { Context } from "../../context.js";
import { getUser } from "../../db/repositories/users.js";
import { createFieldError } from "../../errors/ApiError.js";
import { convertToApiError } from "../../http/problemDetails.js";
import { createApiRouter } from "../apiRouter.js";
import * as routes from "./routes.js";

/** Without its attempt a callback has no client to return to, and a person is looking at it. */
function createCallbackErrorHandler({
  config,
  logger,
}: Context): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code } = convertToApiError(error);
    response.locals.errorCode = code;
    if (status >= 500) logger.error({ error }, "Sign-in callback failed");
    response.redirect(`${config.publicUrl}/portal/sign-in/interrupted`);
  };
}

export function createAuthRouter(context: Context): Router {
  const { config, db } = context;
  const { router, handleRoute } = createApiRouter(context);
  const provider = createEidProvider(config);

  handleRoute(routes.getServiceInfo, () => ({
    eidMethods: getEidMethods(config),
    supportPhone: config.supportPhone,
    portalUrl: `${config.publicUrl}/portal`,
  }));

  handleRoute(routes.startSignIn, async ({ query, request, response }) => {
    if (!config.appRedirectUris.includes(query.redirect_uri)) {
      throw createFieldError(
        "redirect_uri",
        "invalid",
        "is not in APP_REDIRECT_URIS",
      );
    }
    response.redirect(
      await startSignIn(context, provider, {
        client: "app",
        clientRedirectUri: query.redirect_uri,
        clientState: query.state,
        clientCodeChallenge: query.code_challenge,
        method: query.method,
        uiLocales: query.ui_locales,
        address: request.ip,
      }),
    );
  });

  handleRoute(routes.finishSignIn, async ({ request, response }) => {
    const { searchParams } = new URL(request.originalUrl, config.publicUrl);
    response.redirect(await finishSignIn(context, provider, searchParams));
  });
  router.use(routes.finishSignIn.path, createCallbackErrorHandler(context));

  handleRoute(routes.createSession, ({ body }) => createSession(context, body));

  handleRoute(routes.deleteSession, ({ caller }) =>
    endSession(context, caller),
  );

  handleRoute(routes.refreshSession, ({ body }) =>
    refreshSession(context, body),
  );

  handleRoute(routes.getCurrentUser, async ({ caller }) =>
    describeUser(await getUser(db, caller.userId), context.getCurrentTime()),
  );

  return router;
}
