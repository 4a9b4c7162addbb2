import { type ReactElement, useState } from "react";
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
  const [pageNumber, setPageNumber] = useState(1);
  // Any change of a native prop reloads the file, and iOS then shows `page`.
  // So `page` follows the visible page only together with a change of `scale`.
  const [target, setTarget] = useState({ scale, pageNumber });
  if (target.scale !== scale) setTarget({ scale, pageNumber });

  function handlePageChange(nextPageNumber: number): void {
    setPageNumber(nextPageNumber);
    onPageChange(nextPageNumber);
  }

  return (
    <Pdf
      // iOS reads the password only when it loads the file.
      key={password}
      source={{ uri }}
      password={password}
      page={target.pageNumber}
      scale={target.scale}
      maxScale={MAX_PDF_SCALE}
      fitPolicy={FIT_WIDTH}
      style={style}
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={handlePageChange}
      onScaleChanged={onScaleChange}
      onError={(error) =>
        String(error).includes(PASSWORD_ERROR_TEXT)
          ? onPasswordRequired()
          : onError()
      }
    />
  );
}
