import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import {
  createCacheFile,
  deleteAllFiles,
  listAllFiles,
} from "../../../test/nativeFiles";
import { createNativeFileStorage } from "./nativeFileStorage";
import { createNativeSharing } from "./nativeSharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PATH = "drafts/1/2.pdf";
const SHARED_FILE = {
  path: PATH,
  fileName: "Afgørelse på klage (1).pdf",
  mimeType: "application/pdf",
};
const files = createNativeFileStorage();

beforeEach(async () => {
  deleteAllFiles();
  await files.importFile(
    createCacheFile("DocumentPicker/a.pdf", "%PDF-"),
    PATH,
  );
});

test("moves a picked file into the document directory", () => {
  expect(listAllFiles().map(({ uri }) => uri)).toEqual([
    `${Paths.document.uri}files/${PATH}`,
  ]);
});

test("deletes a directory with its files, also twice", async () => {
  await files.deleteDirectory("drafts/1");
  await files.deleteDirectory("drafts/1");

  expect(await files.hasFile(PATH)).toBe(false);
});

test("shares a file under its real name", async () => {
  await createNativeSharing().shareFile(SHARED_FILE);

  const copy = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect([copy.name, await copy.text()]).toEqual([
    SHARED_FILE.fileName,
    "%PDF-",
  ]);
});

test("deletes stored files and every temporary copy", async () => {
  createCacheFile("ImagePicker/b.heic", "photo");
  createCacheFile("ImageManipulator/c.jpg", "photo");
  await createNativeSharing().shareFile(SHARED_FILE);

  await files.deleteAll();

  expect(listAllFiles()).toEqual([]);
});

test("leaves MMKV's files, which record a pending wipe", async () => {
  const plainStoreFile = new File(Paths.document, "mmkv/plain");
  plainStoreFile.parentDirectory.create();
  plainStoreFile.create();

  await files.deleteAll();

  expect(plainStoreFile.exists).toBe(true);
});
