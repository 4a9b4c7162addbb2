import type { upcoming as english } from "../en/upcoming";

export const upcoming: typeof english = {};
