import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Skeleton, SkeletonGroup } from "../../components";
import type { PdfViewProps } from "../../platform/pdfView";
import { useServices } from "../../platform/ServicesProvider";
import { createStyles, spacing } from "../../theme";
import { MIN_SCALE, ZoomBar } from "./ZoomBar";

const SCALE_EPSILON = 0.001;

type PdfViewerProps = Pick<
  PdfViewProps,
  "uri" | "password" | "onPasswordRequired" | "onError"
>;

export function PdfViewer(props: PdfViewerProps): ReactElement {
  const { t } = useTranslation("attachments");
  const styles = useStyles();
  const { PdfView } = useServices();
  const [pageCount, setPageCount] = useState<number>();
  const [pageNumber, setPageNumber] = useState(1);
  const [scale, setScale] = useState(MIN_SCALE);
  // A change of the `scale` prop reloads the document on Android, so a pinch must not set it.
  const [requestedScale, setRequestedScale] = useState(MIN_SCALE);

  function requestScale(nextScale: number): void {
    setScale(nextScale);
    // After a pinch the prop can already hold `nextScale`, and only a change applies it.
    const isUnchanged = nextScale === requestedScale;
    setRequestedScale(isUnchanged ? nextScale + SCALE_EPSILON : nextScale);
  }

  return (
    <>
      <View style={styles.pages}>
        <PdfView
          {...props}
          scale={requestedScale}
          style={styles.pages}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onScaleChange={setScale}
        />
        {pageCount === undefined && (
          <SkeletonGroup style={[StyleSheet.absoluteFill, styles.skeleton]}>
            <Skeleton width="45%" height={24} />
            <Skeleton />
            <Skeleton />
            <Skeleton width="70%" />
          </SkeletonGroup>
        )}
      </View>
      <ZoomBar
        scale={scale}
        onScaleChange={requestScale}
        pageLabel={pageCount ? t("page", { pageNumber, pageCount }) : undefined}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pages: { flex: 1, backgroundColor: colors.surfaceMuted },
  skeleton: { gap: spacing.md, padding: spacing.xxl },
}));
