import { createListSchema, idParamsSchema } from "../commonSchemas.js";
import { defineRoute } from "../defineRoute.js";
import { requireDeviceSecret, requireSession } from "../guards.js";
import {
  deviceSchema,
  deviceSettingsSchema,
  deviceStatusSchema,
} from "./schemas.js";

export const registerDevice = defineRoute({
  operationId: "registerDevice",
  summary:
    "Replace the calling device's push token, language and notification settings",
  method: "post",
  path: "/devices",
  guard: requireSession,
  body: deviceSettingsSchema,
  status: 204,
});

export const listDevices = defineRoute({
  operationId: "listDevices",
  summary: "List the user's devices",
  method: "get",
  path: "/devices",
  guard: requireSession,
  status: 200,
  response: createListSchema(deviceSchema),
});

export const getDeviceStatus = defineRoute({
  operationId: "getDeviceStatus",
  summary: "Tell a device, also a locked one, whether it is blocked",
  method: "get",
  path: "/devices/{id}/status",
  guard: requireDeviceSecret,
  params: idParamsSchema,
  status: 200,
  response: deviceStatusSchema,
});

export const confirmWipe = defineRoute({
  operationId: "confirmWipe",
  summary:
    "Record that the device erased its data; ends its session and removes its push token",
  method: "post",
  path: "/devices/{id}/wipe-confirmation",
  guard: requireDeviceSecret,
  params: idParamsSchema,
  status: 204,
});
