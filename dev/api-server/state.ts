import { randomUUID } from "node:crypto";

import type {
  Authority,
  Device,
  DeviceSettings,
  Folder,
  Mailbox,
  Message,
  Upload,
  User,
} from "../../apps/app/lib/api/generated/schema";
import type { EidAccount } from "../eid-provider/account";
import { CITIZEN, DELEGATOR, MINOR } from "../seed/testLogins";

export type Login = "citizen" | "minor";

export type StoredMailbox = Omit<Mailbox, "unreadCount"> & { userId: string };
export type StoredFolder = Omit<Folder, "unreadCount" | "sortOrder">;
export type StoredFile = Upload & { content: Uint8Array };
export type StoredDevice = Device & {
  userId: string;
  secret: string;
  settings: DeviceSettings | null;
  wipeConfirmed: boolean;
};

/** Plain data that a test may read and change directly. */
export interface ApiState {
  /** Who the next sign-in belongs to. */
  nextLogin: Login;
  users: Record<Login, User>;
  mailboxes: StoredMailbox[];
  folders: StoredFolder[];
  messages: Message[];
  files: StoredFile[];
  authorities: Authority[];
  devices: StoredDevice[];
  /** Valid tokens, each with its device's id. */
  accessTokens: Map<string, string>;
  refreshTokens: Map<string, string>;
}

const SYSTEM_FOLDERS = {
  inbox: "Inbox",
  sent: "Sent",
  archive: "Archive",
  trash: "Trash",
} as const;

const AUTHORITIES: Authority[] = [
  {
    id: "55133018",
    name: "Aarhus Kommune",
    sector: "municipality",
    topics: ["Day care", "Building permits"],
    acceptsMessages: true,
    lastContactedAt: null,
  },
  {
    id: "19552101",
    name: "Skattestyrelsen",
    sector: "tax",
    topics: [],
    acceptsMessages: true,
    lastContactedAt: null,
  },
  {
    id: "21659509",
    name: "Retten i Aarhus",
    sector: "justice",
    topics: [],
    acceptsMessages: false,
    lastContactedAt: null,
  },
];

function createUser({ name, birthDate }: EidAccount, isMinor: boolean): User {
  return {
    id: randomUUID(),
    mailboxId: randomUUID(),
    name,
    birthDate,
    isMinor,
    eidMethod: "current",
    lastLoginAt: new Date().toISOString(),
  };
}

/** Adds a mailbox with its system folders; by default one that `citizen` may read. */
export function addMailbox(
  state: ApiState,
  fields: Partial<StoredMailbox> & { ownerName: string },
): StoredMailbox {
  const mailbox: StoredMailbox = {
    id: randomUUID(),
    userId: state.users.citizen.id,
    ownerType: "delegated",
    accessLevel: "read",
    ...fields,
  };
  state.mailboxes.push(mailbox);
  for (const kind of ["inbox", "sent", "archive", "trash"] as const) {
    state.folders.push({
      id: randomUUID(),
      mailboxId: mailbox.id,
      name: SYSTEM_FOLDERS[kind],
      kind,
      system: true,
    });
  }
  return mailbox;
}

export function addFolder(
  state: ApiState,
  name: string,
  mailboxId = state.users.citizen.mailboxId,
): StoredFolder {
  const folder: StoredFolder = {
    id: randomUUID(),
    mailboxId,
    name,
    kind: "custom",
    system: false,
  };
  state.folders.push(folder);
  return folder;
}

export function addDevice(
  state: ApiState,
  fields: Pick<
    StoredDevice,
    "userId" | "name" | "platform" | "formFactor" | "blocked"
  >,
): StoredDevice {
  const now = new Date().toISOString();
  const device = {
    id: randomUUID(),
    secret: randomUUID(),
    registeredAt: now,
    lastUsedAt: now,
    settings: null,
    wipeConfirmed: false,
    ...fields,
  };
  state.devices.push(device);
  return device;
}

export function getFolderId(
  state: ApiState,
  kind: Folder["kind"],
  mailboxId = state.users.citizen.mailboxId,
): string {
  const folder = state.folders.find(
    (entry) => entry.mailboxId === mailboxId && entry.kind === kind,
  );
  if (!folder) throw new Error(`Mailbox ${mailboxId} has no ${kind} folder.`);
  return folder.id;
}

/** One minor, one read-only mailbox, one blocked device, and no messages. */
export function createState(): ApiState {
  const state: ApiState = {
    nextLogin: "citizen",
    users: {
      citizen: createUser(CITIZEN, false),
      minor: createUser(MINOR, true),
    },
    mailboxes: [],
    folders: [],
    messages: [],
    files: [],
    authorities: AUTHORITIES.map((authority) => ({ ...authority })),
    devices: [],
    accessTokens: new Map(),
    refreshTokens: new Map(),
  };
  for (const { id, mailboxId, name } of Object.values(state.users)) {
    addMailbox(state, {
      id: mailboxId,
      userId: id,
      ownerName: name,
      ownerType: "self",
      accessLevel: "full",
    });
  }
  addMailbox(state, { ownerName: DELEGATOR.name });
  addDevice(state, {
    userId: state.users.citizen.id,
    name: "Pixel 8",
    platform: "android",
    formFactor: "phone",
    blocked: true,
  });
  return state;
}
