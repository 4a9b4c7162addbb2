import type { components } from "../api/generated/schema";

export type MessageHeader = components["schemas"]["MessageHeader"];
export type Message = components["schemas"]["Message"];
export type MessagePage = components["schemas"]["MessageList"];
export type UpcomingItem = components["schemas"]["UpcomingItem"];

export type MessageFilter = "all" | "unread" | "flagged";

export interface FolderSource {
  /** The kind of a system folder, or the id of a custom folder. */
  folder: string;
  filter: MessageFilter;
}

export type ListSource = FolderSource | { query: string };
