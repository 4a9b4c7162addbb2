import { Directory, File, Paths } from "expo-file-system";

// jest-expo backs expo-file-system with a file system in memory.

export function createCacheFile(path: string, content: string) {
  const file = new File(Paths.cache, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create();
  file.write(content);
  return {
    uri: file.uri,
    name: file.name,
    mimeType: null,
    sizeBytes: file.size,
  };
}

function listFiles(directory: Directory): File[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory ? listFiles(entry) : [entry],
    );
}

export function listAllFiles() {
  return [Paths.document, Paths.cache].flatMap(listFiles);
}

export function deleteAllFiles() {
  for (const file of listAllFiles()) file.delete();
}
