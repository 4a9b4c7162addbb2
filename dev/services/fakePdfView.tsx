import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
} from "react";
import { View } from "react-native";

import type { PdfViewProps } from "../../apps/app/lib/platform/pdfView";
import type { FileContentStore } from "./deviceStorage";
import { toFilePath } from "./fakeFileStorage";

/** Opens any file that contains "/Encrypt". */
export const FAKE_PDF_PASSWORD = "correct-password";

/** Draws nothing, and reports what the file's uncompressed markers say. */
export function createFakePdfView(
  contents: FileContentStore,
): ComponentType<PdfViewProps> {
  return function FakePdfView(props: PdfViewProps): ReactElement {
    const { uri, password, style } = props;

    const reportResult = useEffectEvent(() => {
      const text = new TextDecoder().decode(
        contents.get(toFilePath(uri)) ?? new Uint8Array(),
      );
      if (!text.startsWith("%PDF-")) {
        props.onError();
      } else if (text.includes("/Encrypt") && password !== FAKE_PDF_PASSWORD) {
        props.onPasswordRequired();
      } else {
        props.onLoad(text.match(/\/Type\s*\/Page\b/g)?.length ?? 1);
      }
    });
    useEffect(() => reportResult(), [uri, password]);

    return <View testID="pdf-view" style={style} />;
  };
}
