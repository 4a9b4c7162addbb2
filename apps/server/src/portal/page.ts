import { join } from "node:path";

import { Eta } from "eta";
import type { Request, Response } from "express";

import { languageSchema } from "../api/commonSchemas.js";
import type { Context } from "../context.js";
import type { Language } from "../db/generated/schema.js";
import type { PortalUser } from "../db/repositories/portalSessions.js";
import { type Cookies, createCookies } from "./cookies.js";
import { createDateFormats, type DateFormats } from "./dateFormats.js";
import { getNotice, type NoticeName } from "./notices.js";
import { PORTAL_TEXT, type PortalText } from "./text/index.js";

const templates = new Eta({
  views: join(import.meta.dirname, "views"),
  cache: true,
});

interface PortalSession {
  user: PortalUser;
  csrfToken: string;
}

/** One request to the portal, and the ways to answer it. */
export interface Page {
  request: Request;
  response: Response;
  cookies: Cookies;
  language: Language;
  text: PortalText;
  dates: DateFormats;
  renderView(
    template: string,
    data: { title: string } & Record<string, unknown>,
  ): void;
  /** `path` is relative to /portal. */
  redirectToPath(path: string, notice?: NoticeName): void;
}

function selectLanguage(request: Request, cookies: Cookies): Language {
  const chosen = languageSchema.safeParse(request.query.lang).data;
  if (chosen) cookies.set("language", chosen);
  const remembered =
    cookies.get("language") ?? request.acceptsLanguages("da", "en");
  return chosen ?? languageSchema.safeParse(remembered).data ?? "en";
}

export function createPage(
  context: Context,
  request: Request,
  response: Response,
  session?: PortalSession,
): Page {
  const cookies = createCookies(context.config, request, response);
  const language = selectLanguage(request, cookies);
  const text = PORTAL_TEXT[language];
  return {
    request,
    response,
    cookies,
    language,
    text,
    dates: createDateFormats(language, context.getCurrentTime()),
    renderView(template, data) {
      const shared = {
        language,
        text,
        session,
        section: request.path.split("/")[1],
        notice: getNotice(text, request.query.notice),
        supportPhone: context.config.supportPhone,
      };
      response
        .type("html")
        .send(templates.render(template, { ...shared, ...data }));
    },
    redirectToPath: (path, notice) =>
      response.redirect(
        303,
        `/portal${path}${notice ? `?notice=${notice}` : ""}`,
      ),
  };
}
