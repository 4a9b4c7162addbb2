/** Inserts `code` before `anchor`, once however often prebuild runs. */
export function insertBefore(
  source: string,
  anchor: string,
  code: string,
): string {
  if (source.includes(code)) return source;
  if (!source.includes(anchor)) {
    throw new Error(`The native template no longer contains "${anchor}".`);
  }
  return source.replace(anchor, () => code + anchor);
}
