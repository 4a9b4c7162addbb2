import { hasErrorCode, isTransientError } from "../errors/AppError";
import type { KeyValueStore } from "../platform/cacheStorage";
import { createEmitter, type Unsubscribe } from "../platform/subscription";
import { readJson, tryWriteJson } from "../storage/jsonStorage";
import type { MessageChange } from "./messageChange";
import type { OptimisticUpdate, OptimisticUpdates } from "./optimisticUpdates";

const STORAGE_KEY = "pendingMessageChanges";

export interface ChangeQueue {
  /** Shows `change` at once, and keeps it until the server has answered. */
  enqueueChange(change: MessageChange): void;
  /** Sends the changes in order, up to the first one that gets no answer. */
  flushChanges(): Promise<void>;
  discardMailbox(mailboxId: string): void;
  /** `listener` gets the error of each change that was rolled back. */
  subscribeToRefusals(listener: (error: unknown) => void): Unsubscribe;
}

interface QueueEntry {
  change: MessageChange;
  update: OptimisticUpdate;
}

/** A change that always fails with a 500 must not block the ones after it. */
function isRefusal(error: unknown): boolean {
  return hasErrorCode(error, "internal_error") || !isTransientError(error);
}

/** For flags and opened marks, which are idempotent and work offline. */
export function createChangeQueue(
  storage: KeyValueStore,
  updates: OptimisticUpdates,
  sendChange: (change: MessageChange) => Promise<void>,
): ChangeQueue {
  const refusals = createEmitter<unknown>();
  const storedChanges = readJson<MessageChange[]>(storage, STORAGE_KEY) ?? [];
  let entries = storedChanges.map(createEntry);
  let activeFlush: Promise<void> | undefined;

  function createEntry(change: MessageChange): QueueEntry {
    return { change, update: updates.beginUpdate(change) };
  }

  function setEntries(nextEntries: QueueEntry[]): void {
    entries = nextEntries;
    const changes = entries.map(({ change }) => change);
    // A full disk must not stop a letter from opening. The queue still sends.
    tryWriteJson(storage, STORAGE_KEY, changes);
  }

  /** Resolves to false if `entry` stays in the queue. */
  async function sendEntry(entry: QueueEntry): Promise<boolean> {
    try {
      await sendChange(entry.change);
      entry.update.commitUpdate();
    } catch (error) {
      if (!isRefusal(error)) return false;
      entry.update.rollBackUpdate();
      refusals.emit(error);
    }
    setEntries(entries.filter((otherEntry) => otherEntry !== entry));
    return true;
  }

  async function sendEntries(): Promise<void> {
    try {
      while (entries[0]) {
        const isSettled = await sendEntry(entries[0]);
        if (!isSettled) return;
      }
    } finally {
      activeFlush = undefined;
    }
  }

  async function flushChanges(): Promise<void> {
    if (entries.length > 0) activeFlush ??= sendEntries();
    await activeFlush;
  }

  return {
    enqueueChange(change) {
      setEntries([...entries, createEntry(change)]);
      void flushChanges();
    },
    flushChanges,
    discardMailbox(mailboxId) {
      const isDiscarded = ({ change }: QueueEntry): boolean =>
        change.mailboxId === mailboxId;
      entries
        .filter(isDiscarded)
        .forEach(({ update }) => update.rollBackUpdate());
      setEntries(entries.filter((entry) => !isDiscarded(entry)));
    },
    subscribeToRefusals: refusals.subscribe,
  };
}
