// The client for the operator's push gateway, in the request format of Gorush.
import { z } from "zod";

import type { Config } from "../config.js";
import type { PushRecipient } from "../db/repositories/notifications.js";

const REQUEST_TIMEOUT_MS = 10_000;

const TITLES = { da: "Ny post", en: "New post" } as const;

// What Apple and Google answer for a token that will never work again.
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|ExpiredToken|Unregistered|not.?registered|InvalidRegistration|not a valid FCM registration token|entity was not found/i;

const responseSchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), error: z.string().optional() }))
    .nullish(),
});

/** Logs omit an error's message, so the cause is its `code`. */
class PushGatewayError extends Error {
  constructor(readonly code: string) {
    super(`The push gateway did not accept the notification: ${code}.`);
  }
}

function createNotification(config: Config, recipient: PushRecipient): object {
  const { pushToken, language, mailboxName } = recipient;
  const content = {
    tokens: [pushToken],
    title: TITLES[language],
    message: mailboxName,
  };
  if (recipient.platform === "ios") {
    return { ...content, platform: 1, topic: config.push.iosTopic };
  }
  // A tap on Android hands the app only `data`, not the text that was shown.
  return { ...content, platform: 2, data: { mailboxName } };
}

/**
 * Throws if a retry may succeed. One token a request, because the gateway may
 * mask tokens in its list of failures.
 */
export async function postNotification(
  config: Config,
  recipient: PushRecipient,
): Promise<"sent" | "invalid_token"> {
  const response = await fetch(
    `${config.push.gatewayUrl.replace(/\/+$/, "")}/api/push`,
    {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({
        notifications: [createNotification(config, recipient)],
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    },
  );
  const body = await response.text();
  if (!response.ok) throw new PushGatewayError(`status_${response.status}`);

  const { logs } = responseSchema.parse(JSON.parse(body));
  const failure = logs?.find(({ type }) => type === "failed-push");
  if (!failure) return "sent";
  if (INVALID_TOKEN_PATTERN.test(failure.error ?? "")) return "invalid_token";
  throw new PushGatewayError("failed_push");
}
