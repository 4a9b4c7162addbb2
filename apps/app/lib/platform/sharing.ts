interface SharedFile {
  /** The file's path in `FileStorage`. */
  path: string;
  /** The name that the receiving app sees. */
  fileName: string;
  mimeType: string;
}

/** Both methods open the share sheet, and resolve also if it is dismissed. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(content: { title: string; text: string }): Promise<void>;
}
