import type { Request } from "express";

import {
  type AccessLevel,
  type AccessTarget,
  type Caller,
  checkAccess,
  checkSession,
  type Viewer,
} from "../auth/access.js";
import {
  type AccessTokenClaims,
  readAccessToken,
} from "../auth/accessTokens.js";
import { hashSecret } from "../auth/secrets.js";
import type { Context } from "../context.js";
import {
  type AuthenticatedDevice,
  findDeviceBySecretHash,
} from "../db/repositories/devices.js";
import { ApiError } from "../errors/ApiError.js";
import { idSchema } from "./commonSchemas.js";

type SecurityScheme = "accessToken" | "deviceSecret" | "authorityKey";

/** Decides who is calling, before the request's body is read. */
export interface Guard<Principal> {
  securityScheme: SecurityScheme | null;
  authenticateRequest(context: Context, request: Request): Promise<Principal>;
}

export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.get("Authorization") ?? "")?.[1] ?? "";
}

function readClaims(context: Context, request: Request): AccessTokenClaims {
  return readAccessToken(context, getBearerToken(request));
}

/** A malformed id is treated as an id that does not exist. */
function getPathId(request: Request): string | null {
  return idSchema.safeParse(request.params.id).data ?? null;
}

export const allowAnyone: Guard<null> = {
  securityScheme: null,
  authenticateRequest: () => Promise.resolve(null),
};

export const requireSession: Guard<Caller> = {
  securityScheme: "accessToken",
  authenticateRequest: async (context, request) =>
    checkSession(context, readClaims(context, request)),
};

/** Requires `level` on the mailbox that holds the resource with the path's `id`. */
export function requireAccess(
  resource: AccessTarget["resource"],
  level: AccessLevel,
): Guard<Viewer> {
  return {
    securityScheme: "accessToken",
    authenticateRequest: async (context, request) =>
      checkAccess(context, readClaims(context, request), {
        resource,
        id: getPathId(request),
        level,
      }),
  };
}

/** Passes for a blocked device too, which must be able to learn of its block. */
export const requireDeviceSecret: Guard<AuthenticatedDevice> = {
  securityScheme: "deviceSecret",
  async authenticateRequest({ db }, request) {
    const deviceId = getPathId(request);
    const secretHash = hashSecret(request.get("X-Device-Secret") ?? "");
    const device =
      deviceId && (await findDeviceBySecretHash(db, deviceId, secretHash));
    if (!device) {
      throw new ApiError(
        "device_not_found",
        "No device has this id and X-Device-Secret.",
      );
    }
    return device;
  },
};
