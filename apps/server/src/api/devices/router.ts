import type { Router } from "express";

import type { Context } from "../../context.js";
import { selectDevices } from "../../db/repositories/devices.js";
import { saveDeviceSettings } from "../../devices/deviceSettings.js";
import { confirmWipe } from "../../devices/deviceState.js";
import { createApiRouter } from "../apiRouter.js";
import * as routes from "./routes.js";

export function createDevicesRouter(context: Context): Router {
  const { router, handleRoute } = createApiRouter(context);

  handleRoute(routes.registerDevice, ({ caller, body }) =>
    saveDeviceSettings(context, caller, body),
  );

  handleRoute(routes.listDevices, async ({ caller }) => {
    const devices = await selectDevices(context.db, caller.userId);
    const items = devices.map((device) => ({
      id: device.id,
      name: device.name,
      platform: device.platform,
      formFactor: device.formFactor,
      blocked: device.blockedAt !== null,
      registeredAt: device.registeredAt,
      lastUsedAt: device.lastUsedAt,
    }));
    return { items, nextCursor: null };
  });

  handleRoute(routes.getDeviceStatus, ({ caller }) => ({
    blocked: caller.blockedAt !== null,
  }));

  handleRoute(routes.confirmWipe, ({ caller }) =>
    confirmWipe(context, caller.id),
  );

  return router;
}
