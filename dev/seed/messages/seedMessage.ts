import type { SeedAuthority } from "../authorities";
import type { Block } from "../documents/blocks";
import type { RelativeTime } from "../relativeTime";

export type SeedFile =
  | { format: "text"; blocks: Block[] }
  | { format: "html"; blocks: Block[] }
  | { format: "docx"; fileName: string; blocks: Block[] }
  | { format: "pdf"; fileName: string; pages: Block[][] }
  | { format: "streetMap"; fileName: string };

export interface SeedReply {
  sent: RelativeTime;
  text: string;
  /** The authority's next message in the thread. */
  answer?: { received: RelativeTime; blocks: Block[] };
}

export interface SeedMessage {
  sender: SeedAuthority;
  subject: string;
  received: RelativeTime;
  main: SeedFile;
  attachments?: SeedFile[];
  replyAllowed?: boolean;
  replyDeadline?: RelativeTime;
  appointments?: {
    title: string;
    location: string;
    start: RelativeTime;
    durationMinutes: number;
  }[];
  actionLinks?: { label: string; url: string }[];
  legalNotification?: boolean;
  unopened?: boolean;
  /** `citizen` has read it through her access grant. */
  seenByDelegate?: boolean;
  flagged?: boolean;
  /** A system folder, or the name of an own folder. The default is the Inbox. */
  folder?: "archive" | "trash" | "Alma" | "House" | "Tax";
  reply?: SeedReply;
}

export const SEED_YEAR = new Date().getFullYear();
