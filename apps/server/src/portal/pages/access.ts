import express, { type Router } from "express";

import type { Context } from "../../context.js";
import {
  type GrantRow,
  selectActiveGrants,
} from "../../db/repositories/grants.js";
import type { PortalUser } from "../../db/repositories/portalSessions.js";
import { getLastDay } from "../../grants/endDate.js";
import { revokeGrant } from "../../grants/grants.js";
import {
  type GrantForm,
  type GrantFormErrors,
  grantFormSchema,
  submitGrantForm,
} from "../grantForm.js";
import type { Page } from "../page.js";
import type { Confirmation, Row } from "../rows.js";
import { requirePortalSession } from "../session.js";

function describeGrant(
  { text, dates }: Page,
  { granteeName, createdAt, expiresAt }: GrantRow,
): Row {
  const end = expiresAt
    ? text.access.until(dates.formatDate(getLastDay(expiresAt)))
    : text.access.noEndDate;
  return {
    icon: "person",
    title: granteeName,
    details: [text.access.since(dates.formatDate(createdAt)), end],
  };
}

async function renderAccessPage(
  context: Context,
  page: Page,
  user: PortalUser,
  form: { values: GrantForm; errors: GrantFormErrors | null },
): Promise<void> {
  const now = context.getCurrentTime();
  const grants = await selectActiveGrants(context.db, user.mailboxId, now);
  page.renderView("access", {
    title: page.text.access.title,
    rows: grants.map((grant): Row => ({
      ...describeGrant(page, grant),
      action: {
        label: page.text.access.revoke,
        path: `/portal/access/${grant.id}/revoke`,
      },
    })),
    today: page.dates.formatIsoDate(now),
    ...form,
  });
}

export function createAccessPages(context: Context): Router {
  const router = express.Router();

  router
    .route("/access")
    .get(
      requirePortalSession(context, (page, user) =>
        renderAccessPage(context, page, user, {
          values: grantFormSchema.parse({}),
          errors: null,
        }),
      ),
    )
    .post(
      requirePortalSession(context, async (page, user) => {
        const values = grantFormSchema.parse(page.request.body);
        const errors = await submitGrantForm(context, user, values);
        if (!errors) return page.redirectToPath("/access", "accessGranted");
        page.response.status(errors.form === "tooManyAttempts" ? 429 : 422);
        await renderAccessPage(context, page, user, { values, errors });
      }),
    );

  // A grant that has ended is no error here: a double tap or Back leads to it.
  router
    .route("/access/:id/revoke")
    .get(
      requirePortalSession(context, async (page, user) => {
        const text = page.text.access;
        const grants = await selectActiveGrants(
          context.db,
          user.mailboxId,
          context.getCurrentTime(),
        );
        const grant = grants.find(({ id }) => id === page.request.params.id);
        if (!grant) return page.redirectToPath("/access");
        page.renderView("confirm", {
          title: text.confirmTitle,
          consequence: text.confirm,
          rows: [describeGrant(page, grant)],
          confirmLabel: text.revoke,
          cancelPath: "/portal/access",
        } satisfies Confirmation);
      }),
    )
    .post(
      requirePortalSession(context, async (page, user) => {
        const revoked = await revokeGrant(
          context,
          String(page.request.params.id),
          { mailboxId: user.mailboxId, actorUserId: user.id },
        );
        page.redirectToPath("/access", revoked && "accessRevoked");
      }),
    );

  return router;
}
