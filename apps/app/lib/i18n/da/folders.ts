import type { folders as english } from "../en/folders";

export const folders: typeof english = {};
