import { createHeader } from "../../../test/mailFixtures";
import type { MessageHeader } from "../../api/generated/schema";
import { createFormatter } from "../../i18n/formatter";
import { i18n } from "../../i18n/i18n";
import { describeRow } from "./describeRow";

const context = {
  t: i18n.getFixedT("en", "messageList"),
  formatter: createFormatter({ language: "en", timeZone: "Europe/Copenhagen" }),
  now: Date.parse("2027-01-10T11:00:00Z"),
};

test.each<[Partial<MessageHeader>, string[]]>([
  [{}, []],
  [{ appointmentStart: "2027-01-26T09:30:00Z" }, ["Tue 26 Jan, 10:30"]],
  [{ replyDeadline: "2027-01-12T11:00:01Z" }, ["Reply by 12 Jan"]],
  [{ replyDeadline: "2027-01-12T11:00:00Z" }, ["Urgent: reply by 12 Jan"]],
  [{ replyDeadline: "2027-01-10T10:59:59Z" }, ["Deadline passed"]],
  [
    {
      replyDeadline: "2027-01-09T11:00:00Z",
      repliedAt: "2027-01-10T10:00:00Z",
    },
    ["Replied"],
  ],
  [{ legalNotification: true }, ["Legal notice"]],
  [{ forwardedBy: "Inger Holm" }, ["Forwarded by Inger Holm"]],
  [{ direction: "out" }, ["Sent"]],
  [
    {
      direction: "out",
      recipientName: "SKAT",
      acknowledgedAt: "2027-01-10T10:00:00Z",
    },
    ["Received by SKAT"],
  ],
  [{ trashedAt: "2027-01-10T11:00:30Z" }, ["30 days left"]],
  [{ trashedAt: "2026-12-31T10:00:00Z" }, ["20 days left"]],
  [{ trashedAt: "2026-12-01T10:00:00Z" }, ["1 day left"]],
])("tags %j with %j", (overrides, expectedLabels) => {
  const { tags } = describeRow(createHeader(0, overrides), null, context);

  expect(tags.map(({ label }) => label)).toEqual(expectedLabels);
});

test("the label names every marker that the row shows as an icon", () => {
  const header = createHeader(0, { flagged: true, hasAttachments: true });

  expect(describeRow(header, null, context).label).toBe(
    "Unopened, Aarhus Kommune, Subject 0, 10:00, Flagged, Has attachments",
  );
});
