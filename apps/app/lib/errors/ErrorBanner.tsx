import type { ReactElement } from "react";

import { Banner } from "../components";
import { useAnnouncement } from "../hooks";
import { describeError } from "./describeError";
import { useNextStep } from "./useNextStep";

interface ErrorBannerProps {
  error: unknown;
  onRetry?: () => void;
}

/** An error beside content that stays usable. */
export function ErrorBanner({
  error,
  onRetry,
}: ErrorBannerProps): ReactElement {
  const getNextStep = useNextStep();
  const { title, message, supportCode, icon } = describeError(error);
  useAnnouncement(`${title}. ${message}`);

  return (
    <Banner
      tone="danger"
      icon={icon}
      title={`${title}.`}
      message={message}
      supportCode={supportCode}
      action={getNextStep(error, onRetry)}
    />
  );
}
