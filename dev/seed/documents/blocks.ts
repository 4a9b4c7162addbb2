/** A document's content, independent of its file format. */
export type Block =
  | string
  | { heading: string }
  | { items: string[] }
  | { rows: [label: string, value: string][] };
