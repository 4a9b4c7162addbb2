import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import {
  type PickedFile,
  type Pickers,
  type PickResult,
  replaceExtensionWithJpg,
} from "../pickers";
import { deleteIfExists } from "./fileSystem";

const JPEG_QUALITY = 0.85;

/** A content provider may report no name or size, so the copy is measured. */
function toPickedFile(
  uri: string,
  name?: string | null,
  mimeType?: string,
): PickedFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    mimeType: mimeType ?? null,
    sizeBytes: file.size,
  };
}

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  if (result.canceled) return { status: "cancelled" };
  const files = result.assets.map(({ uri, fileName, mimeType }) =>
    toPickedFile(uri, fileName, mimeType),
  );
  return { status: "picked", files };
}

async function pickFiles(): Promise<PickResult> {
  // The copy has a file:// URI. A content:// URI expires and cannot be moved.
  const result = await getDocumentAsync({
    multiple: true,
    copyToCacheDirectory: true,
  });
  if (result.canceled) return { status: "cancelled" };
  const files = result.assets.map(({ uri, name, mimeType }) =>
    toPickedFile(uri, name, mimeType),
  );
  return { status: "picked", files };
}

/** Decoding applies the EXIF orientation, and encoding writes no metadata. */
async function convertToJpeg(image: PickedFile): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(image.uri);
  try {
    const bitmap = await context.renderAsync();
    const { uri } = await bitmap
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => bitmap.release());
    return toPickedFile(uri, replaceExtensionWithJpg(image.name), "image/jpeg");
  } finally {
    context.release();
    deleteIfExists(new File(image.uri));
  }
}

function readLeadingBytes(file: File, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(Math.min(byteCount, file.size));
  } finally {
    handle.close();
  }
}

export function createNativePickers(): Pickers {
  return {
    pickFiles,
    pickPhotos: async () =>
      toPickResult(
        await ImagePicker.launchImageLibraryAsync({
          mediaTypes: "images",
          allowsMultipleSelection: true,
        }),
      ),
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: "denied" };
      return toPickResult(
        await ImagePicker.launchCameraAsync({ mediaTypes: "images" }),
      );
    },
    convertToJpeg,
    readLeadingBytes: async ({ uri }, byteCount) =>
      readLeadingBytes(new File(uri), byteCount),
    discardFile: async ({ uri }) => deleteIfExists(new File(uri)),
  };
}
