import { createRequire } from "node:module";
import { dirname, join } from "node:path";

import express, { type Router } from "express";

const FONT_FAMILIES = ["inter", "source-serif-4"];

export function createAssetsRouter(): Router {
  const router = express.Router();
  const { resolve } = createRequire(import.meta.url);
  for (const family of FONT_FAMILIES) {
    router.use(
      `/fonts/${family}`,
      express.static(dirname(resolve(`@fontsource/${family}`)), {
        // Fonts alone may be cached: they say nothing of the user, and text would flash on every page.
        setHeaders: (response) =>
          response.setHeader("Cache-Control", "max-age=86400"),
      }),
    );
  }
  router.use(express.static(join(import.meta.dirname, "public")));
  return router;
}
