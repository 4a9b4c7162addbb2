import type { FileContent } from "../deviceStorage";
import type { PickerHost, SelectedFile } from "../fakePickers";
import type { ReceivedFile } from "../fakeSharing";
import { decodeImage } from "./decodeImage";

const objectUrls = new WeakMap<FileContent, string>();

/** The same content always gets the same URL, so a re-render reloads nothing. */
export function getObjectUrl(content: FileContent): string {
  const url =
    objectUrls.get(content) ?? URL.createObjectURL(new Blob([content]));
  objectUrls.set(content, url);
  return url;
}

export function downloadFile({ fileName, content }: ReceivedFile): void {
  const link = document.createElement("a");
  link.href = getObjectUrl(content);
  link.download = fileName;
  link.click();
}

async function readBlob(blob: Blob): Promise<FileContent> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function toSelectedFile(file: File): Promise<SelectedFile> {
  return {
    name: file.name,
    mimeType: file.type || null,
    content: await readBlob(file),
  };
}

export const browserPickerHost: PickerHost = {
  async selectFiles(source) {
    const input = document.createElement("input");
    input.type = "file";
    input.hidden = true;
    input.multiple = source !== "camera";
    input.accept = source === "files" ? "" : "image/*";
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener("change", resolve);
      input.addEventListener("cancel", resolve);
      input.click();
    });
    input.remove();
    return Promise.all(Array.from(input.files ?? [], toSelectedFile));
  },

  async encodeJpeg(content) {
    const image = await decodeImage(content);
    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext("2d")?.drawImage(image, 0, 0);
    return readBlob(await canvas.convertToBlob({ type: "image/jpeg" }));
  },
};
