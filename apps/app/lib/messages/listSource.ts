export type MessageFilter = "all" | "unread" | "flagged";

export interface FolderSource {
  /** The kind of a system folder, or the id of a custom folder. */
  folder: string;
  filter: MessageFilter;
}

export type ListSource = FolderSource | { query: string };
