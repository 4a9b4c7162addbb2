import type { components } from "../api/generated/schema";

export type Mailbox = components["schemas"]["Mailbox"];
