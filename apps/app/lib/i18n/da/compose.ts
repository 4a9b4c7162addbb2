import type { compose as english } from "../en/compose";

export const compose: typeof english = {};
