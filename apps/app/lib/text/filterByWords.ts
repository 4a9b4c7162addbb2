import { foldText, splitSearchWords } from "./folding";

/** The items whose text contains every word of `query`, in any order. */
export function filterByWords<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const words = splitSearchWords(query);
  return items.filter((item) => {
    const text = foldText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
