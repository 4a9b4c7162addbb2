import type { Authority } from "../api/generated/schema";
import { type ComposeRules, createComposeSchema } from "./composeSchema";
import type { DraftContent } from "./draft";

const authority: Authority = {
  id: "10000001",
  name: "Vejle Kommune",
  sector: "municipality",
  topics: ["General"],
  acceptsMessages: true,
  lastContactedAt: null,
};

const validContent: DraftContent = {
  recipientType: "authority",
  recipient: authority.id,
  recipientName: authority.name,
  topic: null,
  subject: "Appeal",
  body: "I appeal the decision.",
};

function getErrors(
  content: Partial<DraftContent>,
  rules: Partial<ComposeRules> = {},
) {
  const schema = createComposeSchema({
    kind: "new",
    authorities: [authority],
    isAuthorityRequired: false,
    ...rules,
  });
  const issues =
    schema.safeParse({ ...validContent, ...content }).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(({ path, message }) => [path[0], message]),
  );
}

test("reports every missing field at once", () => {
  expect(getErrors({ recipient: "", subject: " ", body: "\n" })).toEqual({
    recipient: "required",
    subject: "required",
    body: "required",
  });
});

test.each([
  ["subject", 200],
  ["body", 20_000],
])("limits the %s to %d characters", (field, limit) => {
  expect(getErrors({ [field]: "æ".repeat(limit) })).toEqual({});
  expect(getErrors({ [field]: "æ".repeat(limit + 1) })).toEqual({
    [field]: "too_long",
  });
});

test("counts an emoji and a pasted line end as one character each", () => {
  const body = `${"😀\r\n".repeat(9_999)}😀😀`;
  expect(getErrors({ body })).toEqual({});
  expect(getErrors({ body: `${body}😀` })).toEqual({ body: "too_long" });
});

test("requires a topic of an authority that has several", () => {
  const authorities = [{ ...authority, topics: ["Day care", "Housing"] }];
  expect(getErrors({}, { authorities })).toEqual({ topic: "required" });
  expect(getErrors({ topic: "Housing" }, { authorities })).toEqual({});
});

describe("an authority that accepts no messages", () => {
  const authorities = [{ ...authority, acceptsMessages: false }];

  test("cannot get a new message", () => {
    expect(getErrors({}, { authorities })).toEqual({
      recipient: "recipient_accepts_no_messages",
    });
  });

  test("can get a reply", () => {
    expect(getErrors({}, { authorities, kind: "reply" })).toEqual({});
  });
});

describe("a forward", () => {
  test.each([
    ["person", "050348-1234"],
    ["person", "010190 0001"],
    ["business", "DK 11 22 33 44"],
  ] as const)(
    "accepts the %s number %j without a note",
    (recipientType, recipient) => {
      expect(
        getErrors({ recipientType, recipient, body: "" }, { kind: "forward" }),
      ).toEqual({});
    },
  );

  test.each([
    ["person", "050348123"],
    ["business", "0503481234"],
  ] as const)("rejects the %s number %j", (recipientType, recipient) => {
    expect(
      getErrors({ recipientType, recipient }, { kind: "forward" }),
    ).toEqual({ recipient: "invalid" });
  });

  test("with added files goes only to an authority", () => {
    expect(
      getErrors(
        { recipientType: "person", recipient: "0503481234" },
        { kind: "forward", isAuthorityRequired: true },
      ),
    ).toEqual({ recipient: "recipient_must_be_authority" });
  });
});
