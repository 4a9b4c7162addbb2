import type { FormFactor } from "../db/generated/schema.js";

/** What views/partials/rows.eta shows for one device, person or event. */
export interface Row {
  icon:
    | FormFactor
    | "person"
    | "signIn"
    | "lock"
    | "check"
    | "envelope"
    | "download";
  title: string;
  details: string[];
  action?: { label: string; path: string };
  status?: { label: string; tone: "success" | "warning" };
}

/** The data of views/confirm.eta, whose form posts to the page's own URL. */
export type Confirmation = {
  title: string;
  consequence: string;
  rows: Row[];
  confirmLabel: string;
  cancelPath: string;
};
