import type { PortalText } from "./text/index.js";

export type NoticeName = keyof PortalText["notices"];

type Tone = "success" | "warning" | "danger";

const NOTICE_TONES: Record<NoticeName, Tone> = {
  signedOut: "success",
  sessionExpired: "warning",
  signInCancelled: "warning",
  signInFailed: "danger",
  signInUnavailable: "danger",
  nationalIdMissing: "danger",
  deviceBlocked: "success",
  allDevicesBlocked: "success",
  accessGranted: "success",
  accessRevoked: "success",
};

function isNoticeName(name: unknown): name is NoticeName {
  return typeof name === "string" && Object.hasOwn(NOTICE_TONES, name);
}

/** A URL selects a notice by name, and never supplies its text. */
export function getNotice(
  text: PortalText,
  name: unknown,
): { tone: Tone; message: string } | undefined {
  return isNoticeName(name)
    ? { tone: NOTICE_TONES[name], message: text.notices[name] }
    : undefined;
}
