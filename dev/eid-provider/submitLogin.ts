import { CookieJar } from "tough-cookie";

/** Sends one request with the jar's cookies and returns its redirect target. */
async function getRedirectTarget(
  url: URL,
  cookieJar: CookieJar,
  form?: URLSearchParams,
): Promise<URL> {
  const response = await fetch(url, {
    method: form ? "POST" : "GET",
    body: form,
    headers: { Cookie: await cookieJar.getCookieString(url.href) },
    redirect: "manual",
  });
  for (const cookie of response.headers.getSetCookie()) {
    await cookieJar.setCookie(cookie, url.href);
  }
  await response.body?.cancel();

  const location = response.headers.get("Location");
  if (location === null) {
    throw new Error(
      `Expected a redirect from ${url.pathname}, received status ${response.status}.`,
    );
  }
  return new URL(location, url);
}

async function submitLoginForm(
  authorizationUrl: string,
  fields: Record<string, string>,
): Promise<URL> {
  const cookieJar = new CookieJar();
  const loginPageUrl = await getRedirectTarget(
    new URL(authorizationUrl),
    cookieJar,
  );
  if (loginPageUrl.searchParams.has("error")) {
    throw new Error(`The provider refused the request: ${loginPageUrl.search}`);
  }
  const resumeUrl = await getRedirectTarget(
    loginPageUrl,
    cookieJar,
    new URLSearchParams(fields),
  );
  return getRedirectTarget(resumeUrl, cookieJar);
}

/** Selects `login` on the login page and returns the client's callback URL. */
export function submitLogin(
  authorizationUrl: string,
  login: string,
): Promise<URL> {
  return submitLoginForm(authorizationUrl, { login });
}

/** Selects Cancel on the login page and returns the client's callback URL. */
export function cancelLogin(authorizationUrl: string): Promise<URL> {
  return submitLoginForm(authorizationUrl, { cancel: "true" });
}
