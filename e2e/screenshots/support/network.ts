import type { Page, Route } from "@playwright/test";

type Restore = () => Promise<void>;

/** Leaves requests that match `urlGlob` pending until the result is called. */
export async function suspendRequests(
  page: Page,
  urlGlob: string,
): Promise<Restore> {
  let isSuspended = true;
  const pendingRoutes: Route[] = [];
  await page.route(urlGlob, async (route) => {
    if (isSuspended) pendingRoutes.push(route);
    else await route.fallback();
  });
  return async () => {
    isSuspended = false;
    await Promise.all(pendingRoutes.map((route) => route.fallback()));
  };
}

/** Answers requests that match `urlGlob` with an error until the result is called. */
export async function failRequests(
  page: Page,
  urlGlob: string,
  status = 500,
  problem: object = { code: "internal_error" },
): Promise<Restore> {
  await page.route(urlGlob, (route) =>
    route.fulfill({ status, json: problem }),
  );
  return () => page.unroute(urlGlob);
}
