import type { ReactElement } from "react";

import type { Attachment } from "../../api/generated/schema";
import { AttachmentRow } from "../../attachments/AttachmentRow";
import { getFileIcon } from "../../attachments/fileTypes";
import { useOpenAttachment } from "../../attachments/useOpenAttachment";
import { IconTile, RowSection } from "../../components";
import type { Tone } from "../../theme";

interface FileSectionProps {
  title: string;
  mailboxId: string;
  files: Attachment[];
  tone?: Tone;
}

export function FileSection({
  title,
  mailboxId,
  files,
  tone,
}: FileSectionProps): ReactElement {
  const openAttachment = useOpenAttachment();
  return (
    <RowSection leading="tile" title={title}>
      {files.map((file) => (
        <AttachmentRow
          key={file.id}
          chevron
          file={file}
          leading={<IconTile icon={getFileIcon(file.mimeType)} tone={tone} />}
          onPress={() => openAttachment({ ...file, mailboxId })}
        />
      ))}
    </RowSection>
  );
}
