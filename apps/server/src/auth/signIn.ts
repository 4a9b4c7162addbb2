// The app and the portal sign in the same way: each sends a PKCE challenge, and
// gets back a single-use code that only the holder of the verifier can redeem.
import type { Context } from "../context.js";
import type { EidMethod, SignInClient } from "../db/generated/schema.js";
import {
  deleteOldSignInAttempts,
  insertSignInAttempt,
  type SignInAttemptRow,
  takeSignInAttempt,
} from "../db/repositories/signIns.js";
import { ApiError } from "../errors/ApiError.js";
import { convertToApiError } from "../http/problemDetails.js";
import { consumeRateLimit, type RateLimit } from "../rateLimit.js";
import { MINUTE_MS, subtractDuration } from "../time.js";
import { type EidProvider, getEidMethods } from "./eidProvider.js";
import { readIdentity } from "./identity.js";
import { generateSecret, hashSecret } from "./secrets.js";
import { issueSignInCode } from "./signInCodes.js";

const ATTEMPT_LIFETIME_MS = 30 * MINUTE_MS;

// Thousands of phones can share one carrier address.
const ADDRESS_LIMIT: RateLimit = {
  name: "sign-ins",
  maxCount: 1200,
  windowSeconds: 60,
};

interface SignInRequest {
  client: SignInClient;
  clientRedirectUri: string;
  clientState: string | null;
  clientCodeChallenge: string;
  method: EidMethod;
  uiLocales: string | undefined;
  address: string | undefined;
}

function getAttemptCutoff(context: Context): Date {
  return subtractDuration(context.getCurrentTime(), ATTEMPT_LIFETIME_MS);
}

function buildClientUrl(
  {
    clientRedirectUri,
    clientState,
  }: Pick<SignInRequest, "clientRedirectUri" | "clientState">,
  result: { code: string } | { error: string },
): string {
  const url = new URL(clientRedirectUri);
  for (const [name, value] of Object.entries(result)) {
    url.searchParams.set(name, value);
  }
  if (clientState !== null) url.searchParams.set("state", clientState);
  return url.href;
}

/** The browser cannot show a problem document, so the client gets the code. */
function reportFailure({ logger }: Context, error: unknown): { error: string } {
  logger.warn({ error }, "Sign-in failed");
  return { error: convertToApiError(error).code };
}

async function createAttempt(
  context: Context,
  provider: EidProvider,
  { method, uiLocales, address, ...client }: SignInRequest,
): Promise<string> {
  if (!getEidMethods(context.config).includes(method)) {
    throw new ApiError(
      "sign_in_failed",
      `The eID method "${method}" is not configured.`,
    );
  }
  await consumeRateLimit(context, ADDRESS_LIMIT, hashSecret(address ?? ""));
  const secrets = {
    state: generateSecret(),
    nonce: generateSecret(),
    codeVerifier: generateSecret(),
  };
  const authorizationUrl = await provider.buildAuthorizationUrl(
    secrets,
    method,
    uiLocales,
  );
  await insertSignInAttempt(context.db, {
    ...client,
    stateHash: hashSecret(secrets.state),
    nonce: secrets.nonce,
    providerCodeVerifier: secrets.codeVerifier,
    startedAt: context.getCurrentTime(),
  });
  return authorizationUrl.href;
}

/** Returns the browser's next URL: the provider, or the client with an `error`. */
export function startSignIn(
  context: Context,
  provider: EidProvider,
  request: SignInRequest,
): Promise<string> {
  return createAttempt(context, provider, request).catch((error: unknown) =>
    buildClientUrl(request, reportFailure(context, error)),
  );
}

async function exchangeCallback(
  context: Context,
  provider: EidProvider,
  attempt: SignInAttemptRow,
  callback: URLSearchParams,
): Promise<{ code: string } | { error: string }> {
  // Read first, because a cancel can lack the `iss` that the library requires.
  if (callback.get("error") === "access_denied") {
    return { error: "access_denied" };
  }

  // An authentication from before this attempt started is stale.
  const elapsedMs =
    context.getCurrentTime().getTime() - attempt.startedAt.getTime();
  const claims = await provider.fetchClaims(
    callback.toString(),
    {
      state: callback.get("state") ?? "",
      nonce: attempt.nonce,
      codeVerifier: attempt.providerCodeVerifier,
    },
    Math.max(0, Math.ceil(elapsedMs / 1000)),
  );
  return {
    code: await issueSignInCode(
      context,
      attempt,
      readIdentity(context.config, claims),
    ),
  };
}

/** Returns the client's URL with a `code` or an `error`. */
export async function finishSignIn(
  context: Context,
  provider: EidProvider,
  callback: URLSearchParams,
): Promise<string> {
  const stateHash = hashSecret(callback.get("state") ?? "");
  const attempt = await takeSignInAttempt(
    context.db,
    stateHash,
    getAttemptCutoff(context),
  );
  if (!attempt) {
    throw new ApiError(
      "sign_in_expired",
      "`state` is unknown, used or expired.",
    );
  }
  const result = await exchangeCallback(
    context,
    provider,
    attempt,
    callback,
  ).catch((error: unknown) => reportFailure(context, error));
  return buildClientUrl(attempt, result);
}

export function deleteExpiredAttempts(context: Context): Promise<void> {
  return deleteOldSignInAttempts(context.db, getAttemptCutoff(context));
}
