import express, { type Router } from "express";

import { idSchema } from "../../api/commonSchemas.js";
import type { Context } from "../../context.js";
import {
  type DeviceRow,
  selectDevices,
} from "../../db/repositories/devices.js";
import type { PortalUser } from "../../db/repositories/portalSessions.js";
import { blockAllDevices, blockDevice } from "../../devices/deviceState.js";
import { ApiError } from "../../errors/ApiError.js";
import type { Page } from "../page.js";
import type { Confirmation, Row } from "../rows.js";
import { requirePortalSession } from "../session.js";

const PLATFORM_NAMES = { ios: "iOS", android: "Android" };

function describeDevice({ text, dates }: Page, device: DeviceRow): Row {
  const { blockedAt, wipedAt } = device;
  const history = blockedAt
    ? [text.devices.blockedAt(dates.formatDateTime(blockedAt))]
    : [
        text.devices.lastUsed(dates.formatRecentTime(device.lastUsedAt)),
        text.devices.added(dates.formatDate(device.registeredAt)),
      ];
  const row = {
    icon: device.formFactor,
    title: device.name,
    details: [PLATFORM_NAMES[device.platform], ...history],
  };
  if (!blockedAt) return row;
  const status: Row["status"] = wipedAt
    ? {
        tone: "success",
        label: text.devices.erasedAt(dates.formatRecentTime(wipedAt)),
      }
    : { tone: "warning", label: text.devices.awaitingErase };
  return { ...row, status };
}

async function getRequestedDevice(
  { db }: Context,
  { request }: Page,
  user: PortalUser,
): Promise<DeviceRow> {
  const deviceId = idSchema.safeParse(request.params.id).data;
  const device = (await selectDevices(db, user.id)).find(
    ({ id }) => id === deviceId,
  );
  if (!device) {
    throw new ApiError(
      "device_not_found",
      "The user has no device with this id.",
    );
  }
  return device;
}

export function createDevicePages(context: Context): Router {
  const router = express.Router();

  router.get(
    "/devices",
    requirePortalSession(context, async (page, user) => {
      const text = page.text.devices;
      const devices = await selectDevices(context.db, user.id);
      page.renderView("devices", {
        title: text.title,
        activeRows: devices
          .filter(({ blockedAt }) => !blockedAt)
          .map((device): Row => ({
            ...describeDevice(page, device),
            action: {
              label: text.block,
              path: `/portal/devices/${device.id}/block`,
            },
          })),
        blockedRows: devices
          .filter(({ blockedAt }) => blockedAt)
          .map((device) => describeDevice(page, device)),
      });
    }),
  );

  router
    .route("/devices/:id/block")
    .get(
      requirePortalSession(context, async (page, user) => {
        const text = page.text.devices;
        const device = await getRequestedDevice(context, page, user);
        if (device.blockedAt) return page.redirectToPath("/devices");
        page.renderView("confirm", {
          title: text.confirmTitle,
          consequence: text.confirm,
          rows: [describeDevice(page, device)],
          confirmLabel: text.block,
          cancelPath: "/portal/devices",
        } satisfies Confirmation);
      }),
    )
    .post(
      requirePortalSession(context, async (page, user) => {
        const device = await getRequestedDevice(context, page, user);
        await blockDevice(context, device.id, user.id);
        page.redirectToPath("/devices", "deviceBlocked");
      }),
    );

  router
    .route("/devices/block-all")
    .get(
      requirePortalSession(context, async (page, user) => {
        const text = page.text.devices;
        const devices = (await selectDevices(context.db, user.id)).filter(
          ({ blockedAt }) => !blockedAt,
        );
        if (devices.length === 0) return page.redirectToPath("/devices");
        page.renderView("confirm", {
          title: text.confirmAllTitle,
          consequence: text.confirmAll,
          rows: devices.map((device) => describeDevice(page, device)),
          confirmLabel: text.blockAll,
          cancelPath: "/portal/devices",
        } satisfies Confirmation);
      }),
    )
    .post(
      requirePortalSession(context, async (page, user) => {
        await blockAllDevices(context, user.id, user.id);
        page.redirectToPath("/devices", "allDevicesBlocked");
      }),
    );

  return router;
}
