import { generateKeyPairSync, randomUUID } from "node:crypto";

import Provider, { type AccountClaims, type JWK } from "oidc-provider";

import type { EidAccount } from "./account";
import {
  CLAIMS,
  CLAIMS_BY_SCOPE,
  type EidClient,
  METHOD_PARAMETER,
} from "./brokerProfile";
import { createMemoryAdapter } from "./memoryAdapter";
import { renderErrorPage } from "./pages";

const LIFETIME_SECONDS = 60 * 60;

// Slow to generate, so the providers of one process share it.
const SIGNING_KEY: JWK = generateKeyPairSync("rsa", {
  modulusLength: 2048,
}).privateKey.export({ format: "jwk" });

function getClaims(
  account: EidAccount,
  use: string,
  methodValue: string | undefined,
): AccountClaims {
  return {
    sub: account.login,
    [CLAIMS.name]: account.name,
    [CLAIMS.birthDate]: account.birthDate,
    [CLAIMS.method]: methodValue,
    [CLAIMS.nationalId]: use === "userinfo" ? account.nationalId : undefined,
  };
}

export function createProvider(
  issuer: string,
  client: EidClient,
  accounts: ReadonlyMap<string, EidAccount>,
): Provider {
  return new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: client.id,
        client_secret: client.secret,
        redirect_uris: [client.redirectUri],
      },
    ],
    claims: { ...CLAIMS_BY_SCOPE, auth_time: null },
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()] },
    extraParams: [METHOD_PARAMETER],
    features: {
      devInteractions: { enabled: false },
      rpInitiatedLogout: { enabled: false },
    },
    jwks: { keys: [SIGNING_KEY] },
    ttl: {
      AccessToken: LIFETIME_SECONDS,
      Grant: LIFETIME_SECONDS,
      IdToken: LIFETIME_SECONDS,
      Interaction: LIFETIME_SECONDS,
      Session: LIFETIME_SECONDS,
    },
    findAccount: (_context, login, token) => {
      const account = accounts.get(login);
      // The login route records the eID method as the only `amr` value.
      const methodValue = token && "amr" in token ? token.amr?.[0] : undefined;
      return (
        account && {
          accountId: login,
          claims: (use) => getClaims(account, use, methodValue),
        }
      );
    },
    renderError: (context, details) => {
      context.type = "html";
      context.body = renderErrorPage(
        details.error_description ?? details.error,
      );
    },
  });
}
