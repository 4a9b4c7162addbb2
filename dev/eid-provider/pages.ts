import escapeHtml from "escape-html";

import type { EidAccount, EidMethod } from "./account";
import { STYLESHEET } from "./stylesheet";

const METHOD_LABELS: Record<EidMethod, string> = {
  current: "Current eID",
  legacy: "Older eID",
};

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Test eID</title>
  <link rel="icon" href="data:,">
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 24 24" aria-hidden="true">
      <rect x="2" y="5" width="20" height="14" rx="3"/>
      <circle cx="8.5" cy="11" r="2"/>
      <path d="M5.5 16c1-2 5-2 6 0M14.5 10H19M14.5 14h3"/>
    </svg>
    <strong>Test eID</strong>
    <span>For development only</span>
  </header>
  <main>
    <h1>${title}</h1>
    ${content}
  </main>
</body>
</html>`;
}

function getInitials(name: string): string {
  return name
    .split(" ")
    .slice(0, 2)
    .map((word) => word.charAt(0))
    .join("");
}

function renderAccount(account: EidAccount): string {
  const login = escapeHtml(account.login);
  return `<li>
  <button class="account" name="login" value="${login}">
    <span class="avatar" aria-hidden="true">${escapeHtml(getInitials(account.name))}</span>
    <span>
      <strong>${escapeHtml(account.name)}</strong> <code>${login}</code>
      <small>${escapeHtml(account.description ?? "")}</small>
    </span>
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m9 5 7 7-7 7"/></svg>
  </button>
</li>`;
}

export function renderLoginPage(
  accounts: EidAccount[],
  requestedMethod: EidMethod,
): string {
  return renderPage(
    "Choose who to sign in as",
    `<p>Kuvert asks who you are. These people and their numbers are made up.</p>
    <p class="method">Method asked for: <strong>${METHOD_LABELS[requestedMethod]}</strong></p>
    <form method="post">
      <ul>${accounts.map(renderAccount).join("")}</ul>
      <button class="cancel" name="cancel" value="true">Cancel</button>
    </form>`,
  );
}

export function renderErrorPage(reason: string): string {
  return renderPage(
    "You could not be signed in",
    `<p class="error">${escapeHtml(reason)}</p>
    <p>Close this page and start again from Kuvert.</p>`,
  );
}
