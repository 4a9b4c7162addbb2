import type { ReactElement } from "react";

import {
  Card,
  HeaderBar,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
} from "../../components";
import { ErrorView } from "../../errors";
import { goBack } from "../../navigation/goBack";

interface ComposePlaceholderProps {
  /** Null while the draft or the original loads. */
  error: unknown;
  onRetry?: () => void;
}

export function ComposePlaceholder({
  error,
  onRetry,
}: ComposePlaceholderProps): ReactElement {
  return (
    <ScrollScreen header={<HeaderBar onClose={goBack} />}>
      {error ? (
        <ErrorView error={error} onRetry={onRetry} />
      ) : (
        <SkeletonGroup>
          <Card padded>
            <Skeleton width="15%" />
            <Skeleton width="55%" />
            <Skeleton width="20%" />
            <Skeleton width="75%" />
            <Skeleton height={180} />
          </Card>
        </SkeletonGroup>
      )}
    </ScrollScreen>
  );
}
