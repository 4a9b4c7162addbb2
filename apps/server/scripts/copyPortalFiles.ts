// tsc emits only code; the portal also reads its templates and static files from dist.
import { cp } from "node:fs/promises";

for (const directory of ["portal/views", "portal/public"]) {
  await cp(`src/${directory}`, `dist/${directory}`, { recursive: true });
}
