import express, { type ErrorRequestHandler, Router } from "express";
import type Provider from "oidc-provider";
import { errors, type UnknownObject } from "oidc-provider";

import type { EidAccount, EidMethod } from "./account";
import { METHOD_PARAMETER, METHOD_VALUES } from "./brokerProfile";
import { renderErrorPage, renderLoginPage } from "./pages";

const CANCEL_RESULT = {
  error: "access_denied",
  error_description: "mitid_user_aborted",
};

function getRequestedMethod(parameters: UnknownObject): EidMethod {
  return parameters[METHOD_PARAMETER] === METHOD_VALUES.legacy
    ? "legacy"
    : "current";
}

const handleExpiredLogin: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (!(error instanceof errors.SessionNotFound)) return next(error);
  response.status(400).send(renderErrorPage("This sign-in has expired."));
};

export function createLoginRouter(
  provider: Provider,
  accounts: ReadonlyMap<string, EidAccount>,
): Router {
  const router = Router();

  router.get("/:uid", async (request, response) => {
    const { params } = await provider.interactionDetails(request, response);
    response.set("Cache-Control", "no-store");
    response.send(
      renderLoginPage([...accounts.values()], getRequestedMethod(params)),
    );
  });

  router.post("/:uid", express.urlencoded(), async (request, response) => {
    const { params } = await provider.interactionDetails(request, response);
    if (request.body.cancel !== undefined) {
      await provider.interactionFinished(request, response, CANCEL_RESULT);
      return;
    }

    const account = accounts.get(request.body.login);
    if (!account) {
      response.status(400).send(renderErrorPage("There is no such login."));
      return;
    }

    const grant = new provider.Grant({
      accountId: account.login,
      clientId: String(params.client_id),
    });
    grant.addOIDCScope(String(params.scope));
    const method =
      account.eidMethod === "legacy" ? "legacy" : getRequestedMethod(params);
    const nowSeconds = Math.floor(Date.now() / 1000);
    await provider.interactionFinished(request, response, {
      login: {
        accountId: account.login,
        amr: [METHOD_VALUES[method]],
        ts: nowSeconds - (account.authenticationAgeSeconds ?? 0),
      },
      consent: { grantId: await grant.save() },
    });
  });

  router.use(handleExpiredLogin);
  return router;
}
