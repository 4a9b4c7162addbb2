import { Router } from "express";

import type { Context } from "../context.js";

export function createHealthRouter({ db }: Context): Router {
  const router = Router();

  router.get("/health", (_request, response) => {
    response.json({ status: "ok" });
  });

  // Reads a table, so that an unmigrated database is not ready either.
  router.get("/ready", async (_request, response) => {
    await db.selectFrom("authorities").select("id").limit(1).execute();
    response.json({ status: "ok" });
  });

  return router;
}
