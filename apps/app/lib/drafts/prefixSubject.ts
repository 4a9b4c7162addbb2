import { LIMITS } from "../api/generated/limits";
import { normalizeLine, truncateText } from "../text/characters";
import type { DraftOriginal } from "./draft";

// "Sv:" and "Vs:" are what Danish mail programs write.
const PREFIXES = {
  reply: { text: "Re: ", pattern: /^((re|sv)\s*:\s*)+/i },
  forward: { text: "Fwd: ", pattern: /^((fwd?|vs)\s*:\s*)+/i },
};

/** Adds the prefix once, and shortens the result to the subject limit. */
export function prefixSubject(
  kind: DraftOriginal["kind"],
  subject: string,
): string {
  const { text, pattern } = PREFIXES[kind];
  const bareSubject = normalizeLine(subject).replace(pattern, "");
  return truncateText(text + bareSubject, LIMITS.subjectMaxCharacters);
}
