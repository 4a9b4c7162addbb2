import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from "axios";

import type {
  FileTransfer,
  TransferRequest,
} from "../../apps/app/lib/platform/fileTransfer";
import type { FileContentStore } from "./deviceStorage";
import { readFile } from "./fakeFileStorage";

function createRequestConfig(
  { headers, signal, onProgress }: TransferRequest,
  progressOption: "onUploadProgress" | "onDownloadProgress",
): AxiosRequestConfig {
  return {
    headers,
    signal,
    validateStatus: () => true,
    [progressOption]: ({ loaded, total }: AxiosProgressEvent) =>
      onProgress({ transferredBytes: loaded, totalBytes: total ?? null }),
  };
}

/** Real HTTP, with the files of the fake device. */
export function createFakeFileTransfer(
  contents: FileContentStore,
): FileTransfer {
  return {
    async uploadFile(request) {
      const form = new FormData();
      for (const [name, value] of Object.entries(request.fields)) {
        form.append(name, value);
      }
      const content = readFile(contents, request.path);
      const file = new Blob([content], { type: request.mimeType });
      form.append(request.fileFieldName, file, "upload");
      const { status, data } = await axios.post<string>(request.url, form, {
        ...createRequestConfig(request, "onUploadProgress"),
        responseType: "text",
      });
      return { status, body: data };
    },
    async downloadFile(request) {
      const { status, data } = await axios.get<ArrayBuffer>(request.url, {
        ...createRequestConfig(request, "onDownloadProgress"),
        responseType: "arraybuffer",
      });
      const content = new Uint8Array(data);
      if (status !== 200) {
        return { status, body: new TextDecoder().decode(content) };
      }
      await contents.set(request.path, content);
      return { status, body: "" };
    },
  };
}
