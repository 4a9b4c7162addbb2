import type { ReactElement } from "react";

import { Banner } from "../../components";
import { AppError, describeError } from "../../errors";
import { useAnnouncement } from "../../hooks";
import type { SignedOutReason } from "../../session/sessionState";

/** It has no action, because the screen's own button is the next step. */
export function SignedOutNotice({
  reason,
}: {
  reason: SignedOutReason;
}): ReactElement {
  const { title, message, supportCode } = describeError(new AppError(reason));
  useAnnouncement(`${title}. ${message}`);

  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      title={`${title}.`}
      message={message}
      supportCode={supportCode}
    />
  );
}
