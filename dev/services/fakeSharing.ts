import type { Sharing } from "../../apps/app/lib/platform/sharing";
import type { FileContent, FileContentStore } from "./deviceStorage";
import type { Fake } from "./fake";
import { readFile } from "./fakeFileStorage";

export interface ReceivedFile {
  fileName: string;
  mimeType: string;
  content: FileContent;
}

export interface SharingControls {
  getSharedFiles(): ReceivedFile[];
  getSharedTexts(): { title: string; text: string }[];
}

export function createFakeSharing(
  contents: FileContentStore,
  receiveFile?: (file: ReceivedFile) => void,
): Fake<Sharing, SharingControls> {
  const sharedFiles: ReceivedFile[] = [];
  const sharedTexts: { title: string; text: string }[] = [];
  return {
    service: {
      async shareFile({ path, fileName, mimeType }) {
        const file = { fileName, mimeType, content: readFile(contents, path) };
        sharedFiles.push(file);
        receiveFile?.(file);
      },
      async shareText({ title, text }) {
        sharedTexts.push({ title, text });
        receiveFile?.({
          fileName: `${title}.txt`,
          mimeType: "text/plain",
          content: new TextEncoder().encode(text),
        });
      },
    },
    controls: {
      getSharedFiles: () => [...sharedFiles],
      getSharedTexts: () => [...sharedTexts],
    },
  };
}
