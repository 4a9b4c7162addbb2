import { describe, expect, test } from "vitest";

import { insertAuditEvent } from "../../src/db/repositories/auditEvents.js";
import { createUser } from "../support/accounts.js";
import { receiveMessage } from "../support/messages.js";
import { createPortalUser, getPageText } from "../support/portal.js";
import { startServerWithProvider } from "../support/signIn.js";

const server = await startServerWithProvider();

async function createOwnerAndDelegate() {
  return {
    owner: await createPortalUser(server),
    delegate: await createUser(server, { name: "Søren Åby" }),
  };
}

function submitGrant(owner, { nationalId, name }, values = {}) {
  return owner.submitForm("/access", { nationalId, name, ...values });
}

describe("activity", () => {
  test("lists sign-ins, grants, opened letters and blocks, newest first", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();
    await submitGrant(owner, delegate);
    await delegate
      .patch(`/messages/${await receiveMessage(server, owner)}`, {
        opened: true,
      })
      .expect(200);
    await owner.submitForm("/devices/block-all");

    expect(await owner.readPage("/activity")).toMatch(
      /iPhone 16 was blocked.*Søren Åby opened “Afgørelse”.*Viborg Kommune.*Søren Åby was given reading access.*Signed in to the portal/,
    );
  });

  test("pages through the user's own events without a gap or repeat", async () => {
    const { owner, delegate } = await createOwnerAndDelegate();
    for (let index = 0; index < 30; index++) {
      for (const { mailboxId } of [owner, delegate]) {
        const details = { deviceName: `Device-${index}` };
        await insertAuditEvent(server.db, {
          mailboxId,
          type: "device_blocked",
          details,
          createdAt: server.clock.getTime(),
        });
      }
    }

    const firstPage = await owner.browser.get("/portal/activity");
    const secondPage = await owner.readPage(
      /\/activity\?before=\d+/.exec(firstPage.text)[0],
    );

    expect((firstPage.text + secondPage).match(/Device-\d+/g)).toEqual(
      Array.from({ length: 30 }, (_, index) => `Device-${29 - index}`),
    );
    expect(secondPage).not.toContain("Older activity");
  });

  test("answers a malformed cursor with an error page", async () => {
    const { browser } = await createPortalUser(server);

    expect(
      getPageText(await browser.get("/portal/activity?before=x").expect(422)),
    ).toContain("Error code: validation_failed");
  });
});
