import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { Sharing } from "../sharing";
import {
  createParentDirectory,
  deleteIfExists,
  getCacheDirectory,
  getStoredFile,
} from "./fileSystem";
import { toSafeFileName } from "./safeFileName";

export function createNativeSharing(): Sharing {
  return {
    // The receiver takes the name from the path. On Android it may read the
    // file after the sheet closes, so the copy stays until the next share.
    async shareFile({ path, fileName, mimeType }) {
      const directory = getCacheDirectory("sharing");
      deleteIfExists(directory);
      const copy = new File(directory, toSafeFileName(fileName));
      createParentDirectory(copy);
      await getStoredFile(path).copy(copy);
      await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
    },
    async shareText({ title, text }) {
      await Share.share(
        { title, message: text },
        { subject: title, dialogTitle: title },
      );
    },
  };
}
