import express, { type Router } from "express";
import { z } from "zod";

import type { Context } from "../../context.js";
import {
  type AuditEventRow,
  selectAuditEvents,
} from "../../db/repositories/auditEvents.js";
import { parseInput } from "../../errors/parseInput.js";
import type { Page } from "../page.js";
import type { Row } from "../rows.js";
import { requirePortalSession } from "../session.js";
import type { PortalText } from "../text/index.js";

const PAGE_SIZE = 25;

const querySchema = z.object({
  before: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

function summarizeEvent(
  { activity: text }: PortalText,
  event: AuditEventRow,
): Pick<Row, "icon" | "title"> {
  const { deviceName = "", granteeName = "" } = event.details;
  switch (event.type) {
    case "signed_in":
      return {
        icon: "signIn",
        title: deviceName
          ? text.signedInOnDevice(deviceName)
          : text.signedInToPortal,
      };
    case "device_blocked":
      return { icon: "lock", title: text.deviceBlocked(deviceName) };
    case "device_wiped":
      return { icon: "check", title: text.deviceWiped(deviceName) };
    case "access_granted":
      return { icon: "person", title: text.accessGranted(granteeName) };
    case "access_revoked":
      return { icon: "person", title: text.accessRevoked(granteeName) };
    case "message_opened":
      return {
        icon: "envelope",
        title: text.messageOpened(event.actorName ?? "", event.subject),
      };
    case "mailbox_exported":
      return { icon: "download", title: text.mailboxExported };
  }
}

function describeEvent({ text, dates }: Page, event: AuditEventRow): Row {
  const { eidMethod } = event.details;
  const details = [
    dates.formatDateTime(event.createdAt),
    eidMethod && text.activity.eidMethods[eidMethod],
    event.senderName,
    event.actorName === null && text.activity.bySupport,
  ];
  return {
    ...summarizeEvent(text, event),
    details: details.filter((detail) => typeof detail === "string"),
  };
}

export function createActivityPage(context: Context): Router {
  return express.Router().get(
    "/activity",
    requirePortalSession(context, async (page, user) => {
      const { before } = parseInput(querySchema, page.request.query);
      const events = await selectAuditEvents(context.db, user.mailboxId, {
        beforeId: before,
        limit: PAGE_SIZE + 1,
      });
      const shownEvents = events.slice(0, PAGE_SIZE);
      page.renderView("activity", {
        title: page.text.activity.title,
        rows: shownEvents.map((event) => describeEvent(page, event)),
        isFirstPage: before === undefined,
        nextCursor:
          events.length > PAGE_SIZE ? shownEvents.at(-1)?.id : undefined,
      });
    }),
  );
}
