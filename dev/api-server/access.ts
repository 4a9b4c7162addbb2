import type { Request } from "express";

import type { Mailbox, Message } from "../../apps/app/lib/api/generated/schema";
import { ProblemError } from "./problems";
import type { ApiState, StoredDevice, StoredMailbox } from "./state";

export function getCallingDevice(
  state: ApiState,
  request: Request,
): StoredDevice {
  const token = request.get("Authorization")?.replace("Bearer ", "");
  if (!token) throw new ProblemError("unauthenticated");
  const device = state.devices.find(
    ({ id }) => id === state.accessTokens.get(token),
  );
  if (!device) throw new ProblemError("token_expired");
  if (device.blocked) throw new ProblemError("device_blocked");
  return device;
}

export function listOwnMailboxes(
  state: ApiState,
  request: Request,
): StoredMailbox[] {
  const { userId } = getCallingDevice(state, request);
  return state.mailboxes.filter((mailbox) => mailbox.userId === userId);
}

export function getMailbox(
  state: ApiState,
  request: Request,
  mailboxId: unknown,
  level: Mailbox["accessLevel"] = "read",
): StoredMailbox {
  const mailbox = listOwnMailboxes(state, request).find(
    ({ id }) => id === mailboxId,
  );
  if (!mailbox) throw new ProblemError("mailbox_not_found");
  if (level === "full" && mailbox.accessLevel === "read") {
    throw new ProblemError("read_only_access");
  }
  return mailbox;
}

export function getMessage(
  state: ApiState,
  request: Request,
  messageId: unknown,
): Message {
  const mailboxes = listOwnMailboxes(state, request);
  const message = state.messages.find(({ id }) => id === messageId);
  if (!message || !mailboxes.some(({ id }) => id === message.mailboxId)) {
    throw new ProblemError("message_not_found");
  }
  return message;
}
