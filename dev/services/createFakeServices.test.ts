import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import express from "express";
import multer from "multer";

import { createFakeServices } from "./createFakeServices";

const CONTENT = Uint8Array.of(0x25, 0x50, 0x44, 0x46, 0xff);

const server = createServer(
  express()
    .get("/authorize", ({ query }, response) =>
      response.redirect(
        `${query.redirect_uri}?state=${query.state}&${query.answer}`,
      ),
    )
    .post("/upload", multer().single("file"), (request, response) => {
      response.status(201).json({ ...request.body, size: request.file?.size });
    })
    .get("/file", (_request, response) => response.send(Buffer.from(CONTENT)))
    .get("/expired", (_request, response) =>
      response.status(401).send("expired"),
    ),
);
let apiUrl: string;

beforeAll(async () => {
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));
  apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function createTransferRequest(route: string) {
  return {
    url: apiUrl + route,
    headers: {},
    path: "attachments/1.pdf",
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

test.each([
  ["code=abc", { status: "success", code: "abc" }],
  ["error=access_denied", { status: "cancelled" }],
  ["error=no_national_id", { status: "error", errorCode: "no_national_id" }],
])("maps a sign-in redirect with %s", async (answer, expected) => {
  const { services } = createFakeServices({ apiUrl });

  const result = await services.signInBrowser.requestAuthorization({
    authorizeUrl: `${apiUrl}/authorize`,
    extraParameters: { answer },
  });

  expect(result).toMatchObject(expected);
});

test("uploads a file with its fields", async () => {
  const { services, storage } = createFakeServices({ apiUrl });
  const request = createTransferRequest("/upload");
  storage.fileContents.set(request.path, CONTENT);

  const response = await services.fileTransfer.uploadFile({
    ...request,
    mimeType: "application/pdf",
    fileFieldName: "file",
    fields: { fileName: "Afgørelse.pdf" },
  });

  expect(JSON.parse(response.body)).toEqual({
    fileName: "Afgørelse.pdf",
    size: 5,
  });
});

test("stores the bytes of a download", async () => {
  const { services, controls } = createFakeServices({ apiUrl });
  const request = createTransferRequest("/file");

  await services.fileTransfer.downloadFile(request);

  expect(controls.files.readFile(request.path)).toEqual(CONTENT);
});

test("returns the body of a refused download and stores nothing", async () => {
  const { services, controls } = createFakeServices({ apiUrl });

  const response = await services.fileTransfer.downloadFile(
    createTransferRequest("/expired"),
  );

  expect(response).toEqual({ status: 401, body: "expired" });
  expect(controls.files.listPaths()).toEqual([]);
});

test("keeps the encrypted store across a restart", () => {
  const { services, storage } = createFakeServices({ apiUrl });
  services.cacheStorage.openEncryptedStore("key").setItem("draft", "text");

  const { cacheStorage } = createFakeServices({ apiUrl, storage }).services;

  expect(cacheStorage.openEncryptedStore("key").getItem("draft")).toBe("text");
});
