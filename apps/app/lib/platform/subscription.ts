/** Removes the listener that a `subscribe` or `on...` call added. */
export type Unsubscribe = () => void;

export interface Emitter<Value> {
  subscribe(listener: (value: Value) => void): Unsubscribe;
  emit(value: Value): void;
  hasListeners(): boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
    hasListeners: () => listeners.size > 0,
  };
}

/** Holds the last value emitted with no listener for the next listener. */
export function createBufferedEmitter<Value>(): Emitter<Value> {
  const emitter = createEmitter<Value>();
  let bufferedValues: Value[] = [];
  return {
    ...emitter,
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      for (const value of bufferedValues.splice(0)) listener(value);
      return unsubscribe;
    },
    emit(value) {
      if (emitter.hasListeners()) emitter.emit(value);
      else bufferedValues = [value];
    },
  };
}
