import {
  type PickedFile,
  type Pickers,
  type PickResult,
  replaceExtensionWithJpg,
} from "../../apps/app/lib/platform/pickers";
import type { FileContent, FileContentStore } from "./deviceStorage";
import type { Fake } from "./fake";
import { readFile, toFilePath, toFileUri } from "./fakeFileStorage";

type PickerSource = "files" | "photos" | "camera";

export interface SelectedFile {
  name: string;
  mimeType: string | null;
  content: FileContent;
}

export interface PickerHost {
  /** Resolves with no files when the user cancels. */
  selectFiles(source: PickerSource): Promise<SelectedFile[]>;
  encodeJpeg(content: FileContent): Promise<FileContent>;
}

export interface PickerControls {
  /** What the user selects in the next picker of any kind. */
  queueFiles(files: SelectedFile[]): void;
  /** The default is "granted". */
  setCameraPermission(permission: "granted" | "denied"): void;
}

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/** Without a browser, a picker is cancelled and only the signature changes. */
export const memoryPickerHost: PickerHost = {
  selectFiles: async () => [],
  async encodeJpeg(content) {
    const jpeg = new Uint8Array(
      Math.max(content.length, JPEG_SIGNATURE.length),
    );
    jpeg.set(JPEG_SIGNATURE);
    return jpeg;
  },
};

export function createFakePickers(
  contents: FileContentStore,
  host: PickerHost,
): Fake<Pickers, PickerControls> {
  const queuedSelections: SelectedFile[][] = [];
  let cameraPermission = "granted";

  async function saveTemporaryCopy({
    name,
    mimeType,
    content,
  }: SelectedFile): Promise<PickedFile> {
    const path = `picker-cache/${crypto.randomUUID()}`;
    await contents.set(path, content);
    return { uri: toFileUri(path), name, mimeType, sizeBytes: content.length };
  }

  async function pickFrom(source: PickerSource): Promise<PickResult> {
    const selection =
      queuedSelections.shift() ?? (await host.selectFiles(source));
    if (selection.length === 0) return { status: "cancelled" };
    return {
      status: "picked",
      files: await Promise.all(selection.map(saveTemporaryCopy)),
    };
  }

  return {
    service: {
      pickFiles: () => pickFrom("files"),
      pickPhotos: () => pickFrom("photos"),
      takePhoto: async () =>
        cameraPermission === "denied"
          ? { status: "denied" }
          : pickFrom("camera"),
      readLeadingBytes: async ({ uri }, byteCount) =>
        readFile(contents, toFilePath(uri)).slice(0, byteCount),
      async discardFile({ uri }) {
        await contents.delete(toFilePath(uri));
      },
      async convertToJpeg(image) {
        const path = toFilePath(image.uri);
        const content = readFile(contents, path);
        await contents.delete(path);
        return saveTemporaryCopy({
          name: replaceExtensionWithJpg(image.name),
          mimeType: "image/jpeg",
          content: await host.encodeJpeg(content),
        });
      },
    },
    controls: {
      queueFiles: (files) => void queuedSelections.push(files),
      setCameraPermission(permission) {
        cameraPermission = permission;
      },
    },
  };
}
