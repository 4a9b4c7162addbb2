import type { components } from "../api/generated/schema";

export type Folder = components["schemas"]["Folder"];
