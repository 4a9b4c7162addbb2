import * as oidc from "openid-client";

import type { Config } from "../config.js";
import type { EidMethod } from "../db/generated/schema.js";
import { ApiError } from "../errors/ApiError.js";
import { hashSecret } from "./secrets.js";

const TIMEOUT_SECONDS = 10;

/** The values that tie the provider's answer to one sign-in. */
interface AuthorizationSecrets {
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface EidProvider {
  buildAuthorizationUrl(
    secrets: AuthorizationSecrets,
    method: EidMethod,
    uiLocales: string | undefined,
  ): Promise<URL>;
  /** Refuses an authentication that is more than `maxAgeSeconds` old. */
  fetchClaims(
    callbackQuery: string,
    secrets: AuthorizationSecrets,
    maxAgeSeconds: number,
  ): Promise<Record<string, unknown>>;
}

export function getEidMethods({ eid }: Config): EidMethod[] {
  return eid.parameters.legacy ? ["current", "legacy"] : ["current"];
}

function throwWithCause(error: ApiError, cause: unknown): never {
  error.cause = cause;
  throw error;
}

function throwUnavailable(cause: unknown): never {
  throwWithCause(
    new ApiError("eid_unavailable", "The eID provider did not answer."),
    cause,
  );
}

function throwExchangeError(cause: unknown): never {
  // fetch reports a network failure as a TypeError.
  const isOutage =
    cause instanceof TypeError ||
    (cause instanceof oidc.ClientError &&
      ["OAUTH_TIMEOUT", "OAUTH_RESPONSE_IS_NOT_CONFORM"].includes(
        cause.code ?? "",
      ));
  if (isOutage) throwUnavailable(cause);
  throwWithCause(
    new ApiError("sign_in_failed", "The eID provider's response was refused."),
    cause,
  );
}

function discoverProvider({ eid }: Config): Promise<oidc.Configuration> {
  const issuer = new URL(eid.issuer);
  return oidc
    .discovery(issuer, eid.clientId, eid.clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      // The configuration allows http on loopback only.
      execute: issuer.protocol === "http:" ? [oidc.allowInsecureRequests] : [],
    })
    .catch(throwUnavailable);
}

/** Discovery waits for the first sign-in and repeats until it succeeds, so an outage needs no restart. */
export function createEidProvider(config: Config): EidProvider {
  const redirectUri = `${config.publicUrl}/auth/callback`;
  let discovered: oidc.Configuration | undefined;

  async function getConfiguration(): Promise<oidc.Configuration> {
    discovered ??= await discoverProvider(config);
    return discovered;
  }

  return {
    async buildAuthorizationUrl(
      { state, nonce, codeVerifier },
      method,
      uiLocales,
    ) {
      return oidc.buildAuthorizationUrl(await getConfiguration(), {
        ...config.eid.parameters[method],
        ...(uiLocales && { ui_locales: uiLocales }),
        redirect_uri: redirectUri,
        scope: config.eid.scopes,
        state,
        nonce,
        code_challenge: hashSecret(codeVerifier),
        code_challenge_method: "S256",
        // Otherwise the provider's cookie on a stolen phone would sign the thief in.
        prompt: "login",
        max_age: "0",
      });
    },

    async fetchClaims(
      callbackQuery,
      { state, nonce, codeVerifier },
      maxAgeSeconds,
    ) {
      const configuration = await getConfiguration();
      const tokens = await oidc
        .authorizationCodeGrant(
          configuration,
          new URL(`${redirectUri}?${callbackQuery}`),
          {
            expectedState: state,
            expectedNonce: nonce,
            pkceCodeVerifier: codeVerifier,
            maxAge: maxAgeSeconds,
          },
        )
        .catch(throwExchangeError);
      const claims = tokens.claims();
      if (!claims) {
        throw new ApiError(
          "sign_in_failed",
          "The token response has no ID token.",
        );
      }

      const { nationalIdClaim, nameClaim, birthDateClaim, methodClaim } =
        config.eid;
      if (
        [nationalIdClaim, nameClaim, birthDateClaim, methodClaim].every(
          (name) => name in claims,
        )
      ) {
        return claims;
      }
      const userInfo = await oidc
        .fetchUserInfo(configuration, tokens.access_token, claims.sub)
        .catch(throwExchangeError);
      return { ...userInfo, ...claims };
    },
  };
}
