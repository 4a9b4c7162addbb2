import { detectFileType } from "../../../apps/app/lib/drafts/attachments/detectFileType";
import type { FileContent } from "../deviceStorage";

/** The preview proxy serves the libheif-js package at this path. */
const LIBHEIF_PATH = "/libheif";

/** The package declares no types for its decoder. */
interface LibHeif {
  HeifDecoder: new () => { decode(content: FileContent): HeifImage[] };
}

interface HeifImage {
  get_width(): number;
  get_height(): number;
  display(target: ImageData, onDone: (result: ImageData | null) => void): void;
}

async function decodeHeif(content: FileContent): Promise<ImageData> {
  const moduleUrl = `${LIBHEIF_PATH}/libheif-wasm/libheif-bundle.mjs`;
  const libheif: { default(): Promise<LibHeif> } = await import(
    /* @metro-ignore */ moduleUrl
  );
  const { HeifDecoder } = await libheif.default();
  const [image] = new HeifDecoder().decode(content);
  const pixels =
    image &&
    (await new Promise<ImageData | null>((resolve) =>
      image.display(
        new ImageData(image.get_width(), image.get_height()),
        resolve,
      ),
    ));
  if (!pixels) throw new Error("The content has no decodable HEIF image.");
  return pixels;
}

/** Returns the upright image. Unlike a phone, Chromium cannot decode HEIC. */
export async function decodeImage(content: FileContent): Promise<ImageBitmap> {
  const isHeif = detectFileType(content) === "heif";
  return createImageBitmap(
    isHeif ? await decodeHeif(content) : new Blob([content]),
  );
}
