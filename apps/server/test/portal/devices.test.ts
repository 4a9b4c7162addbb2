import { describe, expect, test } from "vitest";

import { confirmWipe } from "../../src/devices/deviceState.js";
import { MINUTE_MS } from "../../src/time.js";
import { createDevice, createUser } from "../support/accounts.js";
import { createPortalUser, getPageText } from "../support/portal.js";
import { startServerWithProvider } from "../support/signIn.js";

const server = await startServerWithProvider();

describe("devices", () => {
  test("lists the name, platform, last use and date added", async () => {
    const user = await createPortalUser(server);

    expect(await user.readPage("/devices")).toContain(
      "iPhone 16 iOS · Last used today, 10:00 · added 10 January 2027",
    );
  });

  test.each(["/devices", "/devices/block-all"])(
    "keeps a device name as text at %s",
    async (path) => {
      const user = await createPortalUser(server);
      await createDevice(server, user.id, { name: '"><b>Mors</b>' });

      const response = await user.browser.get(`/portal${path}`);

      expect(response.text).not.toContain("<b>");
      expect(getPageText(response)).toContain('"><b>Mors</b>');
    },
  );

  test("blocks nothing before the confirmation", async () => {
    const user = await createPortalUser(server);

    expect(await user.readPage(`/devices/${user.deviceId}/block`)).toContain(
      "Block this device?",
    );
    expect((await user.get("/me")).status).toBe(200);
  });

  test("blocks one device on its next request and leaves the others", async () => {
    const user = await createPortalUser(server);
    const tablet = await createDevice(server, user.id);

    await user.submitForm(`/devices/${user.deviceId}/block`).expect(303);

    expect((await user.get("/me")).body.code).toBe("device_blocked");
    expect((await tablet.get("/me")).status).toBe(200);
  });

  test("blocks all of the user's devices and nobody else's", async () => {
    const user = await createPortalUser(server);
    const devices = [
      user,
      await createDevice(server, user.id),
      await createUser(server),
    ];

    await user.submitForm("/devices/block-all").expect(303);

    const responses = await Promise.all(
      devices.map((device) => device.get("/me")),
    );
    expect(responses.map(({ status }) => status)).toEqual([403, 403, 200]);
  });

  test("answers 404 for another user's device", async () => {
    const [user, other] = [
      await createPortalUser(server),
      await createUser(server),
    ];

    await user.browser
      .get(`/portal/devices/${other.deviceId}/block`)
      .expect(404);
    await user.submitForm(`/devices/${other.deviceId}/block`).expect(404);

    expect((await other.get("/me")).status).toBe(200);
  });

  test("shows the wipe once the blocked device confirms it", async () => {
    const user = await createPortalUser(server);
    await user.submitForm(`/devices/${user.deviceId}/block`);
    const textBeforeWipe = await user.readPage("/devices");
    server.clock.advanceTime(5 * MINUTE_MS);

    await confirmWipe(server.context, user.deviceId);

    expect(textBeforeWipe).toContain("Waiting for the device to go online");
    expect(await user.readPage("/devices")).toContain(
      "Post erased today, 10:05",
    );
  });
});
