import { convert } from "html-to-text";
import supertest from "supertest";

import { submitLogin } from "../../../../dev/eid-provider/submitLogin.js";
import { createUser } from "./accounts.js";
import { addAccount, followRedirect } from "./signIn.js";

/** A cookie jar that asks for English. */
export function createBrowser(server) {
  return supertest.agent(server.url).set("Accept-Language", "en-GB");
}

/** What a reader sees of a page, on one line. */
export function getPageText({ text }) {
  const selectors = [
    { selector: "a", options: { ignoreHref: true } },
    ...["h1", "h2"].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ];
  return convert(text, { wordwrap: false, selectors }).replace(/\s+/g, " ");
}

/** Returns the portal path that the callback redirects to. */
export async function authorizeInPortal(server, browser, account) {
  const { headers } = await browser.get("/portal/sign-in").expect(302);
  const { pathname, search } = await followRedirect(
    server.url,
    await submitLogin(headers.location, account.login),
  );
  return pathname + search;
}

/** A user who is signed in to the app and the portal. Paths are relative to /portal. */
export async function createPortalUser(server, fields?) {
  const user = await createUser(server, fields);
  const browser = createBrowser(server);
  const account = addAccount(server, {
    name: user.name,
    nationalId: user.nationalId,
  });
  const { text } = await browser
    .get(await authorizeInPortal(server, browser, account))
    .redirects(1);
  const [, csrfToken] = /name="csrfToken" value="([^"]+)"/.exec(text);
  return {
    ...user,
    browser,
    csrfToken,
    readPage: async (path) =>
      getPageText(await browser.get(`/portal${path}`).expect(200)),
    submitForm: (path, values = {}) =>
      browser
        .post(`/portal${path}`)
        .type("form")
        .send({ csrfToken, ...values }),
  };
}
