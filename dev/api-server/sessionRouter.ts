import { randomUUID } from "node:crypto";

import { type Request, Router } from "express";

import type {
  Device,
  RefreshRequest,
  ServiceInfo,
  Session,
  SessionRequest,
  Tokens,
} from "../../apps/app/lib/api/generated/schema";
import { getCallingDevice } from "./access";
import { ProblemError } from "./problems";
import { addDevice, type ApiState, type StoredDevice } from "./state";

const SERVICE_INFO: ServiceInfo = {
  eidMethods: ["current", "legacy"],
  supportPhone: "+45 70 00 00 00",
  portalUrl: "https://kuvert.example/portal",
};

export function createSessionRouter(state: ApiState): Router {
  const router = Router();

  function issueTokens(deviceId: string): Tokens {
    const tokens = {
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      expiresAt: new Date(Date.now() + 15 * 60_000).toISOString(),
    };
    state.accessTokens.set(tokens.accessToken, deviceId);
    state.refreshTokens.set(tokens.refreshToken, deviceId);
    return tokens;
  }

  function endSession(device: StoredDevice): void {
    device.settings = null;
    for (const tokens of [state.accessTokens, state.refreshTokens]) {
      for (const [token, deviceId] of tokens) {
        if (deviceId === device.id) tokens.delete(token);
      }
    }
  }

  function findDevice(
    deviceId: unknown,
    deviceSecret: unknown,
  ): StoredDevice | undefined {
    return state.devices.find(
      ({ id, secret }) => id === deviceId && secret === deviceSecret,
    );
  }

  function getDeviceBySecret(request: Request): StoredDevice {
    const device = findDevice(
      request.params.id,
      request.get("X-Device-Secret"),
    );
    if (!device) throw new ProblemError("device_not_found");
    return device;
  }

  router.get("/service-info", (_request, response) =>
    response.json(SERVICE_INFO),
  );

  router.get("/auth/authorize", ({ query }, response) => {
    state.users[state.nextLogin].eidMethod =
      query.method === "legacy" ? "legacy" : "current";
    response.redirect(
      `${query.redirect_uri}?code=${state.nextLogin}&state=${query.state}`,
    );
  });

  router.post("/auth/session", (request, response) => {
    const body: SessionRequest = request.body;
    const user =
      body.code === "minor" ? state.users.minor : state.users.citizen;
    const knownDevice = findDevice(body.deviceId, body.deviceSecret);
    const device =
      knownDevice?.userId === user.id && !knownDevice.blocked
        ? knownDevice
        : addDevice(state, { ...body.device, userId: user.id, blocked: false });
    const session: Session = {
      ...issueTokens(device.id),
      deviceId: device.id,
      deviceSecret: device.secret,
      user,
    };
    response.status(201).json(session);
  });

  router.post("/auth/refresh", (request, response) => {
    const body: RefreshRequest = request.body;
    const device = findDevice(body.deviceId, body.deviceSecret);
    if (device?.blocked) throw new ProblemError("device_blocked");
    if (!device || state.refreshTokens.get(body.refreshToken) !== device.id) {
      throw new ProblemError("session_revoked");
    }
    response.json(issueTokens(device.id));
  });

  router.delete("/auth/session", (request, response) => {
    endSession(getCallingDevice(state, request));
    response.status(204).end();
  });

  router.get("/me", (request, response) => {
    const { userId } = getCallingDevice(state, request);
    response.json(Object.values(state.users).find(({ id }) => id === userId));
  });

  router.get("/devices", (request, response) => {
    const caller = getCallingDevice(state, request);
    const items: Device[] = state.devices
      .filter(({ userId }) => userId === caller.userId)
      .map(({ userId, secret, settings, wipeConfirmed, ...device }) => device);
    response.json({ items, nextCursor: null });
  });

  router.post("/devices", (request, response) => {
    getCallingDevice(state, request).settings = request.body;
    response.status(204).end();
  });

  router.get("/devices/:id/status", (request, response) => {
    response.json({ blocked: getDeviceBySecret(request).blocked });
  });

  router.post("/devices/:id/wipe-confirmation", (request, response) => {
    const device = getDeviceBySecret(request);
    endSession(device);
    device.wipeConfirmed = true;
    response.status(204).end();
  });

  return router;
}
