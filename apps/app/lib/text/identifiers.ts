// White space, hyphens, dashes, and the invisible marks that pasting adds.
const SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2212]/g;

/** Returns the 10 digits, or null. Valid numbers can fail modulus 11. */
export function normalizeNationalId(input: string): string | null {
  const digits = input.replace(SEPARATORS, "");
  return /^\d{10}$/.test(digits) ? digits : null;
}

/** Returns the 8 digits, or null. */
export function normalizeBusinessNumber(input: string): string | null {
  const digits = input.replace(SEPARATORS, "").replace(/^DK/i, "");
  return /^\d{8}$/.test(digits) ? digits : null;
}
