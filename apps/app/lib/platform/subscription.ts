/** Removes the listener that a `subscribe` or `on...` call added. */
export type Unsubscribe = () => void;
