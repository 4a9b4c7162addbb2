import { describe, expect, test } from "vitest";

import { cancelLogin } from "../../../../dev/eid-provider/submitLogin.js";
import { MINUTE_MS } from "../../src/time.js";
import {
  authorizeInPortal,
  createBrowser,
  createPortalUser,
  getPageText,
} from "../support/portal.js";
import {
  addAccount,
  followRedirect,
  startServerWithProvider,
} from "../support/signIn.js";

const server = await startServerWithProvider();

async function followToPage(request) {
  return getPageText(await request.redirects(3));
}

describe("signing in", () => {
  test.each(["", "/devices", "/access", "/activity", "/export"])(
    "shows the support number at /portal%s when signed out",
    async (path) => {
      expect(
        await followToPage(createBrowser(server).get(`/portal${path}`)),
      ).toContain("we will block your devices for you. +45 70 00 00 00");
    },
  );

  test.each([
    ["has begun no sign-in", async () => {}],
    ["has begun its own", (browser) => browser.get("/portal/sign-in")],
  ])(
    "does not sign in another browser that %s",
    async (_name, prepareBrowser) => {
      const completionPath = await authorizeInPortal(
        server,
        createBrowser(server),
        addAccount(server),
      );
      const otherBrowser = createBrowser(server);
      await prepareBrowser(otherBrowser);

      await otherBrowser.get(completionPath);

      expect((await otherBrowser.get("/portal/devices")).headers.location).toBe(
        "/portal",
      );
    },
  );

  test("explains a cancelled sign-in", async () => {
    const browser = createBrowser(server);
    const { headers } = await browser.get("/portal/sign-in");
    const { pathname, search } = await followRedirect(
      server.url,
      await cancelLogin(headers.location),
    );

    expect(await followToPage(browser.get(pathname + search))).toContain(
      "The sign-in was cancelled.",
    );
  });

  test("explains an identity without a national ID", async () => {
    const browser = createBrowser(server);
    const path = await authorizeInPortal(
      server,
      browser,
      addAccount(server, { nationalId: undefined }),
    );

    expect(await followToPage(browser.get(path))).toContain(
      "Your eID has no CPR number",
    );
  });

  test("explains a callback with an unknown state", async () => {
    expect(
      await followToPage(
        createBrowser(server).get("/auth/callback?state=unknown"),
      ),
    ).toContain("The sign-in did not finish");
  });
});

describe("the session", () => {
  test("expires after 15 idle minutes", async () => {
    const { browser } = await createPortalUser(server);
    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await followToPage(browser.get("/portal/devices"))).toContain(
      "you were signed out after a while",
    );
  });

  test("expires after an hour of use", async () => {
    const { browser } = await createPortalUser(server);
    const statuses = [];
    for (let index = 0; index < 5; index++) {
      server.clock.advanceTime(12 * MINUTE_MS);
      statuses.push((await browser.get("/portal/devices")).status);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 303]);
  });

  test("ends on the server at sign-out", async () => {
    const user = await createPortalUser(server);

    await user.submitForm("/sign-out").expect(303);

    expect(
      await server.db
        .selectFrom("portalSessions")
        .selectAll()
        .where("userId", "=", user.id)
        .execute(),
    ).toEqual([]);
  });

  test("keeps its cookie from scripts and cross-site posts", async () => {
    const browser = createBrowser(server);

    const { headers } = await browser.get(
      await authorizeInPortal(server, browser, addAccount(server)),
    );

    expect(headers["set-cookie"]).toContainEqual(
      expect.stringMatching(
        /^kuvert-session=[\w-]+; Path=\/; HttpOnly; SameSite=Lax$/,
      ),
    );
  });

  test("refuses a form without the session's CSRF token", async () => {
    const [user, other] = [
      await createPortalUser(server),
      await createPortalUser(server),
    ];

    await user.browser.post("/portal/devices/block-all").expect(400);
    await user
      .submitForm("/devices/block-all", { csrfToken: other.csrfToken })
      .expect(400);

    expect((await user.get("/me")).status).toBe(200);
  });
});

describe("every page", () => {
  test.each(["/devices", "/missing"])(
    "forbids caching and scripts at %s",
    async (path) => {
      const { browser } = await createPortalUser(server);

      const { headers } = await browser
        .get(`/portal${path}`)
        .expect("Content-Type", /html/);

      expect(headers["cache-control"]).toBe("no-store");
      expect(headers["content-security-policy"]).toMatch(
        /^default-src 'none';/,
      );
      expect(headers["content-security-policy"]).not.toMatch(
        /script-src|unsafe/,
      );
    },
  );

  test("remembers the chosen language", async () => {
    const user = await createPortalUser(server);

    await user.readPage("/activity?lang=da");

    expect(await user.readPage("/devices")).toContain(
      "Sidst brugt i dag kl. 10.00 · tilføjet 10. januar 2027",
    );
  });

  test("serves every file that it links to", async () => {
    const browser = createBrowser(server);
    const paths = (await browser.get("/portal")).text.match(
      /\/portal\/assets\/[^"]+/g,
    );

    const responses = await Promise.all(paths.map((path) => browser.get(path)));

    expect(new Set(responses.map(({ status }) => status))).toEqual(
      new Set([200]),
    );
  });
});
