import type { Database } from "../../db/database.js";
import { selectVisibleAttachments } from "../../db/repositories/attachments.js";
import {
  readContent,
  type StoredFile,
} from "../../db/repositories/contents.js";
import type { ExportFolder } from "../../db/repositories/exportIndex.js";
import {
  findMessageRow,
  type MessageRow,
  selectAppointments,
} from "../../db/repositories/messageRows.js";
import { SYSTEM_FOLDER_NAMES } from "../../folders/systemFolders.js";
import { getCorrespondentName } from "../../messages/correspondent.js";
import { truncateText } from "../../text/characters.js";
import { createNameAllocator } from "./entryNames.js";
import {
  type ExportLocale,
  formatLetter,
  formatUnservedNotice,
} from "./letterText.js";
import type { ZipEntry } from "./writeZip.js";

const MAX_CORRESPONDENT_CHARACTERS = 22;

function getDirectoryName(
  { dates }: ExportLocale,
  message: MessageRow,
): string {
  const title = [
    truncateText(getCorrespondentName(message), MAX_CORRESPONDENT_CHARACTERS),
    message.subject,
  ]
    .filter(Boolean)
    .join(" - ");
  return `${dates.formatIsoDate(message.receivedAt)} ${title}`;
}

function createTextEntry(
  path: string,
  modifiedAt: Date,
  text: string,
): ZipEntry {
  return { path, modifiedAt, readChunks: () => [Buffer.from(text)] };
}

function createFileEntry(
  db: Database,
  path: string,
  modifiedAt: Date,
  { contentId, sizeBytes }: StoredFile,
): ZipEntry {
  return {
    path,
    modifiedAt,
    readChunks: () => readContent(db, { contentId, sizeBytes }),
  };
}

async function getMessageEntries(
  db: Database,
  locale: ExportLocale,
  message: MessageRow,
  directory: string,
): Promise<ZipEntry[]> {
  const { letter } = locale.text;
  const allocateName = createNameAllocator(letter.untitled);
  const { receivedAt } = message;

  // Reading a legal notice is service, which only opening it in the app records.
  if (message.legalNotification && !message.openedAt) {
    return [
      createTextEntry(
        `${directory}/${letter.fileName}.txt`,
        receivedAt,
        formatUnservedNotice(locale, message),
      ),
    ];
  }

  const attachments = await selectVisibleAttachments(db, message.id);
  // The original files are named first, so that they keep their names.
  const files = attachments.map((file) => ({
    ...file,
    fileName: allocateName(file.fileName),
  }));
  const appointments = message.appointmentId
    ? await selectAppointments(db, message.id)
    : [];
  const text = formatLetter(
    locale,
    message,
    appointments,
    files.map(({ fileName }) => fileName),
  );
  return [
    createTextEntry(
      `${directory}/${allocateName(`${letter.fileName}.txt`)}`,
      receivedAt,
      text,
    ),
    ...files.map((file) =>
      createFileEntry(db, `${directory}/${file.fileName}`, receivedAt, file),
    ),
  ];
}

/** Reads each message only when the consumer asks for it. */
export async function* generateMailboxEntries(
  db: Database,
  locale: ExportLocale,
  folders: ExportFolder[],
): AsyncGenerator<ZipEntry> {
  const { untitled } = locale.text.letter;
  const allocateFolderName = createNameAllocator(untitled);
  for (const { kind, name, messageIds } of folders) {
    const folderName = allocateFolderName(
      kind === "custom" ? name : SYSTEM_FOLDER_NAMES[kind][locale.language],
    );
    const allocateDirectoryName = createNameAllocator(untitled);
    for (const messageId of messageIds) {
      const message = await findMessageRow(db, messageId);
      // It was purged after the export began.
      if (!message) continue;
      const directoryName = allocateDirectoryName(
        getDirectoryName(locale, message),
      );
      yield* await getMessageEntries(
        db,
        locale,
        message,
        `${folderName}/${directoryName}`,
      );
    }
  }
}
