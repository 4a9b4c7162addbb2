import { createKeyedQueue, type EnqueueKeyedTask } from "../async/keyedQueue";
import type { Services } from "../platform/services";
import { createEmitter, type Emitter } from "../platform/subscription";
import type { UserScope } from "../session/userScope";
import type { Draft } from "./draft";
import { createDraftStore, type DraftStore } from "./draftStore";

type DraftScope = Pick<
  UserScope,
  "api" | "storage" | "queryClient" | "connectivity"
>;

type DraftServices = Pick<
  Services,
  "appState" | "clock" | "crypto" | "files" | "pickers"
>;

export interface DraftEvent {
  type: "sent" | "failed" | "alreadySent";
  draft: Draft;
}

/** The state that the draft actions share. It outlives every screen. */
export interface DraftManager extends DraftScope {
  services: DraftServices;
  store: DraftStore;
  events: Emitter<DraftEvent>;
  /** Serializes a draft's save, send and delete requests, by draft id. */
  enqueueRequest: EnqueueKeyedTask;
  /** Serializes a draft's uploads, by draft id. */
  enqueueUpload: EnqueueKeyedTask;
  /** By attachment id. */
  uploadControllers: Map<string, AbortController>;
  /** By draft id. */
  saveTimers: Map<string, ReturnType<typeof setTimeout>>;
  /** The form owns the content of an open draft, so no refresh replaces it. */
  openDraftIds: Set<string>;
}

export function createDraftManager(
  scope: DraftScope,
  services: DraftServices,
): DraftManager {
  return {
    ...scope,
    services,
    store: createDraftStore(scope.storage),
    events: createEmitter(),
    enqueueRequest: createKeyedQueue(),
    enqueueUpload: createKeyedQueue(),
    uploadControllers: new Map(),
    saveTimers: new Map(),
    openDraftIds: new Set(),
  };
}
