import { LIMITS } from "../api/generated/limits";
import { countCharacters } from "../text/characters";
import { prefixSubject } from "./prefixSubject";

test.each([
  ["reply", "Day care", "Re: Day care"],
  ["reply", "Re: Day care", "Re: Day care"],
  ["reply", "SV: re:Day care", "Re: Day care"],
  ["reply", "Result: approved", "Re: Result: approved"],
  ["forward", "VS: Fwd: Day care", "Fwd: Day care"],
  ["forward", "Re: Day care", "Fwd: Re: Day care"],
] as const)("a %s to %j has the subject %j", (kind, subject, expected) => {
  expect(prefixSubject(kind, subject)).toBe(expected);
});

test("a reply to a 200-character subject fits the limit", () => {
  const subject = prefixSubject("reply", "😀".repeat(200));
  expect(countCharacters(subject)).toBe(LIMITS.subjectMaxCharacters);
});
