export interface FileMetadata {
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

export interface LocalFile extends FileMetadata {
  /** The file's path in `FileStorage`. */
  path: string;
}

export interface ServerFile extends FileMetadata {
  id: string;
  mailboxId: string;
  /** The downloaded copy is deleted together with this message. */
  messageId: string;
}

export type ViewableFile = LocalFile | ServerFile;
