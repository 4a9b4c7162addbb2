import { createSession } from "../dev/backend/createSession";
import {
  SEED_ENTRY,
  spawnEntry,
  waitForSuccess,
} from "../dev/backend/processes";
import { CITIZEN } from "../dev/seed/testLogins";
import { getRunSettings, getServiceUrl } from "./support/settings";
import { expect, test } from "./support/test";

function runSeed() {
  return waitForSuccess(spawnEntry(getRunSettings(), [SEED_ENTRY]));
}

test("a repeated seed gives each mailbox its letters once", async ({
  request,
}) => {
  await runSeed();
  await runSeed();

  const { accessToken } = await createSession(
    getServiceUrl("server"),
    CITIZEN.login,
  );
  const response = await request.get("/api/mailboxes", {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  expect((await response.json()).items).toMatchObject([
    { ownerName: "Mette Holm", accessLevel: "full", unreadCount: 3 },
    { ownerName: "Inger Holm", accessLevel: "read", unreadCount: 1 },
    {
      ownerName: "Grundejerforeningen Solbakken",
      accessLevel: "read",
      unreadCount: 0,
    },
    { ownerName: "Holms Bageri ApS", accessLevel: "full", unreadCount: 1 },
  ]);
});
