import type { ReactElement, ReactNode } from "react";

import { Button, StatusView } from "../components";
import { hasErrorCode, isConnectionError } from "./AppError";
import { describeError } from "./describeError";
import { useNextStep } from "./useNextStep";

interface ErrorViewProps {
  error: unknown;
  onRetry?: () => void;
  /** Further buttons, below the next step. */
  children?: ReactNode;
}

/** An error in place of a screen's content. */
export function ErrorView({
  error,
  onRetry,
  children,
}: ErrorViewProps): ReactElement {
  const getNextStep = useNextStep();
  const { title, message, supportCode, icon } = describeError(error);
  const isOffline =
    isConnectionError(error) || hasErrorCode(error, "message_not_cached");

  return (
    <StatusView
      title={title}
      message={message}
      supportCode={supportCode}
      icon={icon}
      tone={isOffline ? "warning" : "danger"}
    >
      <Button {...getNextStep(error, onRetry)} />
      {children}
    </StatusView>
  );
}
