import type { Language } from "../../db/generated/schema.js";
import { da } from "./da.js";
import { en } from "./en.js";

export type PortalText = typeof en;

export const PORTAL_TEXT: Record<Language, PortalText> = { da, en };
