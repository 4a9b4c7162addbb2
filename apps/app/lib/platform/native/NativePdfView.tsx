import type { ReactElement } from "react";
import Pdf from "react-native-pdf";

import { MAX_PDF_SCALE, type PdfViewProps } from "../pdfView";

const FIT_WIDTH = 0;
/** The library's only signal for a locked file, on both platforms. */
const PASSWORD_ERROR_TEXT = "Password required";

export function NativePdfView({
  uri,
  password,
  scale = 1,
  style,
  onLoad,
  onPageChange,
  onScaleChange,
  onPasswordRequired,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      // iOS reads the password only when it loads the file.
      key={password}
      source={{ uri }}
      password={password}
      scale={scale}
      maxScale={MAX_PDF_SCALE}
      fitPolicy={FIT_WIDTH}
      style={style}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onScaleChanged={onScaleChange}
      onError={(error) =>
        String(error).includes(PASSWORD_ERROR_TEXT)
          ? onPasswordRequired()
          : onError()
      }
    />
  );
}
