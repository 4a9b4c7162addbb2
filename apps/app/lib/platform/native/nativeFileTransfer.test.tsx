import { fetch } from "expo/fetch";
import { File, Paths, UploadType } from "expo-file-system";

import {
  createCacheFile,
  deleteAllFiles,
  listAllFiles,
} from "../../../test/nativeFiles";
import { getStoredFile, moveToStorage } from "./fileSystem";
import { createNativeFileTransfer } from "./nativeFileTransfer";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

const transfer = createNativeFileTransfer();
const REQUEST = {
  url: "https://api.kuvert.example/attachments/1",
  headers: { Authorization: "Bearer token" },
  path: "attachments/1.pdf",
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};
const UPLOAD_REQUEST = {
  ...REQUEST,
  mimeType: "application/pdf",
  fileFieldName: "file",
  fields: { fileName: "Årsopgørelse.pdf" },
};

function respondWith(body: BodyInit, status = 200) {
  const response = new Response(body, {
    status,
    headers: { "Content-Length": "5" },
  });
  (fetch as jest.Mock).mockResolvedValue(response);
}

beforeEach(deleteAllFiles);
afterEach(() => void jest.restoreAllMocks());

test("stores a complete download and reports its progress", async () => {
  respondWith("%PDF-");

  await transfer.downloadFile(REQUEST);

  expect(await getStoredFile(REQUEST.path).text()).toBe("%PDF-");
  expect(REQUEST.onProgress).toHaveBeenLastCalledWith({
    transferredBytes: 5,
    totalBytes: 5,
  });
});

test("returns the status and body of a refused download", async () => {
  respondWith("block", 403);

  expect(await transfer.downloadFile(REQUEST)).toEqual({
    status: 403,
    body: "block",
  });
  expect(listAllFiles()).toEqual([]);
});

test("leaves no file after a truncated download", async () => {
  respondWith("%PD");

  await expect(transfer.downloadFile(REQUEST)).rejects.toThrow("3 of 5 bytes");
  expect(listAllFiles()).toEqual([]);
});

test("leaves no file after a lost connection", async () => {
  respondWith(
    new ReadableStream({
      pull: (stream) => stream.error(new Error("Connection lost")),
    }),
  );

  await expect(transfer.downloadFile(REQUEST)).rejects.toThrow(
    "Connection lost",
  );
  expect(listAllFiles()).toEqual([]);
});

test.each(["create", "move"] as const)(
  "reports a failure to %s the downloaded file as a storage failure",
  async (method) => {
    respondWith("%PDF-");
    jest.spyOn(File.prototype, method).mockImplementation(() => {
      throw new Error("No space left on device");
    });

    await expect(transfer.downloadFile(REQUEST)).rejects.toMatchObject({
      code: "storage_failed",
    });
  },
);

test.each([
  [4, "storage_failed"],
  [1000, "Unable to upload"],
])(
  "a failed 5-byte upload with %i bytes free is %s",
  async (freeBytes, message) => {
    await moveToStorage(
      createCacheFile("picked.pdf", "%PDF-").uri,
      REQUEST.path,
    );
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(freeBytes);
    jest
      .spyOn(File.prototype, "upload")
      .mockRejectedValue(new Error("Unable to upload"));

    await expect(transfer.uploadFile(UPLOAD_REQUEST)).rejects.toThrow(message);
  },
);

test("uploads multipart in the foreground and returns any status", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockResolvedValue({ status: 422, body: "{}", headers: {} });

  const response = await transfer.uploadFile(UPLOAD_REQUEST);

  expect(response).toEqual({ status: 422, body: "{}" });
  expect(upload.mock.lastCall?.[1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    sessionType: "foreground",
    fieldName: "file",
    parameters: UPLOAD_REQUEST.fields,
    headers: REQUEST.headers,
  });
});
