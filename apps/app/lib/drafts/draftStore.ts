import { createStore, type StoreApi } from "zustand/vanilla";

import type { AppErrorCode } from "../errors/AppError";
import type { KeyValueStore } from "../platform/cacheStorage";
import { readJson, tryWriteJson } from "../storage/jsonStorage";
import { type Draft, isUnsent, mayExistOnServer } from "./draft";

const KEY_PREFIX = "drafts/";

type UploadState =
  | { status: "uploading"; progress: number }
  | { status: "failed"; code: AppErrorCode };

export interface DraftState {
  drafts: Record<string, Draft>;
  /** By attachment id. Not persisted. */
  uploads: Record<string, UploadState | undefined>;
  /** By draft id. True while the latest change exists only in memory. */
  hasWriteFailed: Record<string, boolean>;
}

export interface DraftStore {
  state: StoreApi<DraftState>;
  listDrafts(): Draft[];
  /** Throws for an unknown `id`. A closed draft stays readable. */
  getDraft(id: string): Draft;
  setDraft(draft: Draft): void;
  updateDraft(id: string, changes: Partial<Draft>): void;
  setUploadState(
    attachmentId: string,
    uploadState: UploadState | undefined,
  ): void;
}

export function selectDraft({ drafts }: DraftState, id: string): Draft {
  const draft = drafts[id];
  if (!draft) throw new Error(`No draft has the id "${id}".`);
  return draft;
}

function loadDrafts(storage: KeyValueStore): Record<string, Draft> {
  const drafts: Record<string, Draft> = {};
  for (const key of storage.getAllKeys()) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    const draft = readJson<Draft>(storage, key);
    if (draft) drafts[draft.id] = draft;
  }
  return drafts;
}

/** A discarded draft is stored until the server has deleted its copy. */
function shouldPersist(draft: Draft): boolean {
  return draft.status === "discarded"
    ? mayExistOnServer(draft)
    : isUnsent(draft);
}

/** Every change reaches `storage` synchronously, under one key per draft. */
export function createDraftStore(storage: KeyValueStore): DraftStore {
  const state = createStore<DraftState>(() => ({
    drafts: loadDrafts(storage),
    uploads: {},
    hasWriteFailed: {},
  }));

  function getDraft(id: string): Draft {
    return selectDraft(state.getState(), id);
  }

  function persistDraft(draft: Draft): boolean {
    const key = KEY_PREFIX + draft.id;
    if (shouldPersist(draft)) return tryWriteJson(storage, key, draft);
    storage.deleteItem(key);
    return true;
  }

  /** Also with a full disk, so that a send or save has the latest text. */
  function setDraft(draft: Draft): void {
    const isPersisted = persistDraft(draft);
    state.setState(({ drafts, hasWriteFailed }) => ({
      drafts: { ...drafts, [draft.id]: draft },
      hasWriteFailed: { ...hasWriteFailed, [draft.id]: !isPersisted },
    }));
  }

  return {
    state,
    getDraft,
    setDraft,
    listDrafts: () => Object.values(state.getState().drafts),
    updateDraft: (id, changes) => setDraft({ ...getDraft(id), ...changes }),
    setUploadState: (attachmentId, uploadState) =>
      state.setState(({ uploads }) => ({
        uploads: { ...uploads, [attachmentId]: uploadState },
      })),
  };
}
