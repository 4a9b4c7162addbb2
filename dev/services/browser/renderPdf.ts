import type * as PdfJs from "pdfjs-dist";

/** The preview proxy serves the pdfjs-dist package at this path. */
const PDFJS_PATH = "/pdfjs";
const PAGE_WIDTH_PIXELS = 1400;

/** Draws every page. Rejects with a PasswordException for a missing or wrong `password`. */
export async function renderPdf(
  url: string,
  password?: string,
): Promise<HTMLCanvasElement[]> {
  const moduleUrl = `${PDFJS_PATH}/legacy/build/pdf.mjs`;
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ moduleUrl);
  pdfJs.GlobalWorkerOptions.workerSrc = `${PDFJS_PATH}/legacy/build/pdf.worker.mjs`;
  const loadingTask = pdfJs.getDocument({
    url,
    password,
    standardFontDataUrl: `${PDFJS_PATH}/standard_fonts/`,
    wasmUrl: `${PDFJS_PATH}/wasm/`,
  });
  try {
    const pdf = await loadingTask.promise;
    const canvases: HTMLCanvasElement[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      canvases.push(await renderPage(await pdf.getPage(pageNumber)));
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}

async function renderPage(
  page: PdfJs.PDFPageProxy,
): Promise<HTMLCanvasElement> {
  const scale = PAGE_WIDTH_PIXELS / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement("canvas");
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = "display: block; width: 100%; margin-bottom: 10px";
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
