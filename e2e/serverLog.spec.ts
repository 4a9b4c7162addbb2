import { readFile } from "node:fs/promises";

import { deliverMessage } from "./support/authority";
import { createApiSession } from "./support/people";
import {
  findSensitiveValues,
  recordSensitiveValues,
} from "./support/sensitiveValues";
import { getServerLogPath } from "./support/settings";
import { expect, test } from "./support/test";

// playwright.config.ts runs this file after all the others.
test("the log of the whole run holds no token, national ID, subject or search term", async ({
  person,
  request,
}) => {
  const subject = "Indkaldelse til røntgen";
  const searchTerm = "knæskal";
  await deliverMessage(person, { subject });
  const { accessToken, refreshToken, user } = await createApiSession(person);
  recordSensitiveValues(searchTerm);
  await request.get(`/api/mailboxes/${user.mailboxId}/messages`, {
    headers: { Authorization: `Bearer ${accessToken}` },
    params: { q: searchTerm },
    failOnStatusCode: true,
  });
  const readLog = () => readFile(getServerLogPath(), "utf8");
  await expect.poll(readLog).toMatch(/"\/mailboxes\/:id\/messages"/);

  const knownValues = [
    accessToken,
    refreshToken,
    person.nationalId,
    subject,
    searchTerm,
  ];
  expect(findSensitiveValues(knownValues.join(" "))).toEqual(
    expect.arrayContaining(knownValues),
  );
  expect(findSensitiveValues(await readLog())).toEqual([]);
});
