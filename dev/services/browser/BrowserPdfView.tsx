import {
  type ReactElement,
  type UIEvent,
  useEffect,
  useEffectEvent,
  useRef,
} from "react";
import { View } from "react-native";

import type { PdfViewProps } from "../../../apps/app/lib/platform/pdfView";
import { renderPdf } from "./renderPdf";

export function BrowserPdfView(props: PdfViewProps): ReactElement {
  const { uri, password, scale = 1, style } = props;
  const pagesRef = useRef<HTMLDivElement>(null);

  const showPages = useEffectEvent((canvases: HTMLCanvasElement[]) => {
    pagesRef.current?.replaceChildren(...canvases);
    props.onLoad(canvases.length);
  });
  const reportError = useEffectEvent((error: Error) => {
    if (error.name === "PasswordException") props.onPasswordRequired();
    else props.onError();
  });

  useEffect(() => {
    let isCurrent = true;
    renderPdf(uri, password).then(
      (canvases) => isCurrent && showPages(canvases),
      (error: Error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, password]);

  function reportPage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, clientHeight, scrollHeight } = currentTarget;
    const pageCount = pagesRef.current?.childElementCount ?? 1;
    const centreFraction = (scrollTop + clientHeight / 2) / scrollHeight;
    props.onPageChange(Math.ceil(centreFraction * pageCount));
  }

  return (
    <View testID="pdf-view" style={style}>
      <div
        style={{ position: "absolute", inset: 0, overflow: "auto" }}
        onScroll={reportPage}
      >
        <div ref={pagesRef} style={{ width: `${scale * 100}%` }} />
      </div>
    </View>
  );
}
