// In a browser Skia has only the app's fonts, so users' names are set by the browser, which has the system's.
import { imageOf } from './surfaces/offscreen';

const piecesOf = (text, granularity) =>
  [...new Intl.Segmenter([], { granularity }).segment(text)].map(({ segment }) => segment);

function wrap(text, fits) {
  const lines = [''];
  for (const piece of text.split(/(?<= )/).flatMap((word) => (fits(word) ? word : piecesOf(word, 'grapheme')))) {
    lines.push(fits(lines.at(-1) + piece) ? lines.pop() + piece : piece);
  }
  return lines.map((line) => line.trim());
}

function typeset(text, { family, size, color, spacing = 0, leading = 1.2, align = 'Left' }, width) {
  const style = {
    font: `${size}px ${family}, sans-serif`,
    letterSpacing: `${spacing * size}px`,
    fillStyle: color,
    textBaseline: 'middle',
    textAlign: align.toLowerCase(),
  };
  const contextOf = (height) =>
    Object.assign(new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true }), style);
  const ruler = contextOf(1);
  const lines = wrap(text, (line) => ruler.measureText(line.trim()).width <= width);
  const height = lines.length * size * leading;

  function paint(canvas, x, y) {
    // Room for marks above and below the lines.
    const margin = Math.ceil(size / 2);
    const context = contextOf(height + 2 * margin);
    lines.forEach((line, index) =>
      context.fillText(line, align === 'Center' ? width / 2 : 0, margin + (index + 0.5) * size * leading),
    );
    const image = imageOf(context.getImageData(0, 0, context.canvas.width, context.canvas.height));
    canvas.drawImage(image, Math.round(x), Math.round(y - margin));
    image.dispose();
  }

  return { getHeight: () => height, paint, dispose() {} };
}

export const loadNameTypesetter = async () => typeset;
