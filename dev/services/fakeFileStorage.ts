import type { FileStorage } from "../../apps/app/lib/platform/fileStorage";
import type { FileContent, FileContentStore } from "./deviceStorage";
import type { Fake } from "./fake";

const URI_PREFIX = "fake-file:///";

export interface FileControls {
  /** Every file on the device, the pickers' temporary copies included. */
  listPaths(): string[];
  readFile(path: string): FileContent;
}

export function toFileUri(path: string): string {
  return URI_PREFIX + path;
}

export function toFilePath(uri: string): string {
  return uri.slice(URI_PREFIX.length);
}

export function readFile(
  contents: FileContentStore,
  path: string,
): FileContent {
  const content = contents.get(path);
  if (!content) throw new Error(`No file exists at path "${path}".`);
  return content;
}

export function createFakeFileStorage(
  contents: FileContentStore,
  getUri: (path: string) => string,
): Fake<FileStorage, FileControls> {
  async function deleteByPrefix(prefix: string): Promise<void> {
    const paths = [...contents.keys()].filter((path) =>
      path.startsWith(prefix),
    );
    await Promise.all(paths.map((path) => contents.delete(path)));
  }

  return {
    service: {
      async importFile(file, path) {
        const sourcePath = toFilePath(file.uri);
        await contents.set(path, readFile(contents, sourcePath));
        await contents.delete(sourcePath);
      },
      hasFile: async (path) => contents.get(path) !== undefined,
      async deleteFile(path) {
        await contents.delete(path);
      },
      deleteDirectory: (path) => deleteByPrefix(path.replace(/\/?$/, "/")),
      deleteAll: () => deleteByPrefix(""),
      getUri,
    },
    controls: {
      listPaths: () => [...contents.keys()],
      readFile: (path) => readFile(contents, path),
    },
  };
}
