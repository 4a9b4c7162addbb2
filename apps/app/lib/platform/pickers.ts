/** A temporary copy. `FileStorage.importFile` makes it permanent. */
export interface PickedFile {
  uri: string;
  name: string;
  /** What the system claims, which may differ from the content. */
  mimeType: string | null;
  sizeBytes: number;
}

export type PickResult =
  { status: "picked"; files: PickedFile[] } | { status: "cancelled" };

export interface Pickers {
  /** Several files of any type. */
  pickFiles(): Promise<PickResult>;
  /** Several photos, possibly HEIC. The system picker needs no permission. */
  pickPhotos(): Promise<PickResult>;
  takePhoto(): Promise<PickResult | { status: "denied" }>;
  /**
   * Re-encodes an image, HEIC included, as an upright JPEG with no metadata
   * and a name that ends in ".jpg". It consumes `image`, and rejects if the
   * content cannot be decoded.
   */
  convertToJpeg(image: PickedFile): Promise<PickedFile>;
  /** At most `byteCount` bytes from the start of the file. */
  readLeadingBytes(file: PickedFile, byteCount: number): Promise<Uint8Array>;
  /** Deletes the temporary copy, if it still exists. */
  discardFile(file: PickedFile): Promise<void>;
}

export function replaceExtensionWithJpg(fileName: string): string {
  return `${fileName.replace(/\.[^.]*$/, "")}.jpg`;
}
