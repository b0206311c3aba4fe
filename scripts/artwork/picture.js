import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Skia } from '@shopify/react-native-skia';

import { paintShoe } from '../../src/rendering/paintShoe';

export function writePicture(file, width, height, draw) {
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes();
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, bytes);
  console.log(`${file}  ${width}×${height}  ${Math.round(bytes.length / 1024)} KB`);
  image.dispose();
  surface.dispose();
}

/** Paints a shoe `length` pixels long, centred on `x`, `y`. */
export function placeShoe(canvas, art, panels, { x, y, length }) {
  const { bounds } = art;
  canvas.save();
  canvas.translate(x, y);
  canvas.scale(length / bounds.width, length / bounds.width);
  canvas.translate(-bounds.x - bounds.width / 2, -bounds.y - bounds.height / 2);
  paintShoe(canvas, art, panels, { scale: length / bounds.width });
  canvas.restore();
}
