import type { SelectedFile } from "../../../dev/services/fakePickers";

export const MEGABYTE = 1024 * 1024;

/** The leading bytes that identify each format. */
export const SIGNATURES = {
  pdf: "%PDF-1.7\n",
  jpeg: "\xff\xd8\xff\xe1\0\0Exif\0\0GPS",
  png: "\x89PNG\r\n\x1a\n\0\0\0\rIHDR",
  heic: "\0\0\0\x18ftypheic",
  docx: "PK\x03\x04_rels/.rels PK\x03\x04word/document.xml",
};

/** A file that starts with `signature`, and whose type the system cannot tell. */
export function createFile(
  name: string,
  signature = SIGNATURES.pdf,
  sizeBytes = 1000,
): SelectedFile {
  const content = new Uint8Array(sizeBytes);
  content.set(Buffer.from(signature, "latin1"));
  return { name, mimeType: null, content };
}
