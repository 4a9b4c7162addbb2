import { PNG } from "pngjs";

type Color = [red: number, green: number, blue: number];
type Rectangle = [left: number, top: number, width: number, height: number];

const WIDTH = 1200;
const HEIGHT = 900;
const PLOT_WIDTH = 150;
const STREET_TOPS = [250, 620];

const GARDEN: Color = [214, 232, 205];
const STREET: Color = [250, 250, 247];
const BOUNDARY: Color = [160, 184, 152];
const HOUSE: Color = [190, 178, 168];
const MARKED_PLOT: Color = [255, 221, 153];
const MARKED_HOUSE: Color = [194, 54, 43];

function fillRectangle(image: PNG, rectangle: Rectangle, color: Color): void {
  const [left, top, width, height] = rectangle;
  const pixel = Buffer.from([...color, 255]);
  for (let y = top; y < top + height; y += 1) {
    const offset = (y * WIDTH + left) * pixel.length;
    image.data.fill(pixel, offset, offset + width * pixel.length);
  }
}

/** Draws a PNG plan of two residential streets with one plot marked. */
export function renderStreetMap(): Uint8Array {
  const image = new PNG({ width: WIDTH, height: HEIGHT });
  fillRectangle(image, [0, 0, WIDTH, HEIGHT], GARDEN);
  fillRectangle(image, [450, 300, PLOT_WIDTH, 160], MARKED_PLOT);
  fillRectangle(image, [0, 459, WIDTH, 2], BOUNDARY);

  for (let left = 0; left < WIDTH; left += PLOT_WIDTH) {
    fillRectangle(image, [left, 0, 2, HEIGHT], BOUNDARY);
    for (const streetTop of STREET_TOPS) {
      fillRectangle(image, [left + 35, streetTop - 90, 80, 60], HOUSE);
      fillRectangle(image, [left + 30, streetTop + 80, 90, 55], HOUSE);
    }
  }
  for (const streetTop of STREET_TOPS) {
    fillRectangle(image, [0, streetTop, WIDTH, 50], STREET);
  }
  fillRectangle(image, [900, 0, PLOT_WIDTH, HEIGHT], GARDEN);
  fillRectangle(image, [945, 0, 60, HEIGHT], STREET);
  for (const streetTop of STREET_TOPS) {
    fillRectangle(image, [900, streetTop, PLOT_WIDTH, 50], STREET);
  }
  fillRectangle(image, [480, 330, 90, 55], MARKED_HOUSE);
  return PNG.sync.write(image);
}
