const collator = new Intl.Collator("da", { numeric: true });

/** Danish order: Æ, Ø and Å follow Z, and "Aa" counts as "Å". */
export function compareNames(
  first: { name: string },
  second: { name: string },
): number {
  return collator.compare(first.name, second.name);
}
