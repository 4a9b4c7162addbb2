import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import {
  createCacheFile,
  deleteAllFiles,
  listAllFiles,
} from "../../../test/nativeFiles";
import { createNativePickers } from "./nativePickers";

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: true,
    assets: null,
  })),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

const pickers = createNativePickers();

beforeEach(deleteAllFiles);

test.each(["pickFiles", "pickPhotos"] as const)(
  "%s reports a cancel",
  async (method) => {
    expect(await pickers[method]()).toEqual({ status: "cancelled" });
  },
);

test("asks for a copy instead of a content URI", async () => {
  await pickers.pickFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: true,
    copyToCacheDirectory: true,
  });
});

test("measures and names a photo that comes without size or name", async () => {
  const { uri } = createCacheFile("ImagePicker/1.jpeg", "photo");
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri, fileName: null, width: 1, height: 1 }],
  });

  expect(await pickers.pickPhotos()).toEqual({
    status: "picked",
    files: [{ uri, name: "1.jpeg", mimeType: null, sizeBytes: 5 }],
  });
});

test("does not open the camera without its permission", async () => {
  expect(await pickers.takePhoto()).toEqual({ status: "denied" });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("replaces a HEIC photo with a JPEG", async () => {
  const bitmap = {
    saveAsync: async () => createCacheFile("ImageManipulator/2.jpg", "jpeg"),
    release() {},
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    renderAsync: async () => bitmap,
    release() {},
  });

  const jpeg = await pickers.convertToJpeg(
    createCacheFile("ImagePicker/IMG_1.HEIC", "photo"),
  );

  expect(jpeg).toMatchObject({
    name: "IMG_1.jpg",
    mimeType: "image/jpeg",
    sizeBytes: 4,
  });
  expect(listAllFiles().map(({ uri }) => uri)).toEqual([jpeg.uri]);
});

test("reads no more than a short file holds", async () => {
  const file = createCacheFile("DocumentPicker/a.txt", "AB");

  expect([...(await pickers.readLeadingBytes(file, 16))]).toEqual([65, 66]);
});
