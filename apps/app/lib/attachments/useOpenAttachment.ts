import { router } from "expo-router";
import { useCallback } from "react";

import { createScopedHook } from "../session/createScopedHook";
import { stripBidiControls } from "./fileTypes";
import type { ViewableFile } from "./types";

/**
 * The viewer's route holds only a key into this map. A link can therefore
 * neither name a stored path nor reach the files of an unopened legal notice.
 */
const useOpenedFiles = createScopedHook(() => new Map<string, ViewableFile>());

/** Returns a function that shows a file in the viewer. It marks nothing as opened. */
export function useOpenAttachment(): (file: ViewableFile) => void {
  const openedFiles = useOpenedFiles();

  return useCallback(
    (file) => {
      const id = "path" in file ? file.path.replace(/\W/g, "-") : file.id;
      openedFiles.set(id, {
        ...file,
        fileName: stripBidiControls(file.fileName),
      });
      router.push(
        { pathname: "/attachment/[id]", params: { id } },
        { dangerouslySingular: true },
      );
    },
    [openedFiles],
  );
}

export function useOpenedFile(id: string): ViewableFile | undefined {
  return useOpenedFiles().get(id);
}
