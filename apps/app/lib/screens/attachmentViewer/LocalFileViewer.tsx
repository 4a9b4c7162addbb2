import { type ReactElement, useState } from "react";

import type { LocalFile } from "../../attachments/types";
import { FileViewer } from "./FileViewer";

/** There is nothing to download, so a retry only loads the file again. */
export function LocalFileViewer({ file }: { file: LocalFile }): ReactElement {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <FileViewer
      key={retryCount}
      file={file}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}
