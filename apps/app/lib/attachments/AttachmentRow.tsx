import type { ComponentProps, ReactElement } from "react";

import { IconTile, ListRow } from "../components";
import { getFileIcon, stripBidiControls } from "./fileTypes";
import type { FileMetadata } from "./types";
import { useFileDescription } from "./useFileDescription";

interface AttachmentRowProps extends Omit<
  ComponentProps<typeof ListRow>,
  "title"
> {
  file: FileMetadata;
}

export function AttachmentRow({
  file,
  ...rowProps
}: AttachmentRowProps): ReactElement {
  const describeFile = useFileDescription();
  return (
    <ListRow
      {...rowProps}
      leading={
        rowProps.leading ?? <IconTile icon={getFileIcon(file.mimeType)} />
      }
      title={stripBidiControls(file.fileName)}
      subtitle={rowProps.subtitle ?? describeFile(file)}
    />
  );
}
