// Draws the app's icons and splash into assets/app/ with the real painter. Usage: npm run art:icons
import { Skia } from '@shopify/react-native-skia';

import { loadArtwork } from '../../src/rendering/artwork';
import { dress } from './colorways';
import { placeShoe, writePicture } from './picture';

const [RED, NAVY, GOLD, SAND] = ['#C0392B', '#1E2A44', '#F2B632', '#E6D3B0'];
const SIZE = 1024;

// Plain finishes only: grain is lost at icon size, and would swell the files.
const colorway = (straps, trim) =>
  dress('highTop', {
    rest: '#FFFFFF -',
    'ankleStrap sideOverlay': `${straps} -`,
    'collar heelTab tongueLabel': `${trim} -`,
    'lining outsole eyelets': `${NAVY} -`,
    'heelCounter toe': `${SAND} -`,
  });

// Red straps would read as holes on the red ground.
const ON_RED = { panels: colorway(NAVY, GOLD), swatches: ['#FFFFFF', SAND, GOLD, NAVY] };
const ON_PAGE = { panels: colorway(RED, NAVY), swatches: [RED, NAVY, SAND] };

function fillRounded(canvas, hex, { x, y, side, radius }) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(hex));
  canvas.drawRRect(
    { rect: { x: x - side / 2, y: y - side / 2, width: side, height: side }, rx: radius, ry: radius },
    paint,
  );
  paint.dispose();
}

/** The shoe above its palette, `length` pixels long around the origin. */
function paintEmblem(canvas, art, { panels, swatches }, length) {
  placeShoe(canvas, art, panels, { x: 0, y: -0.09 * length, length });
  const side = 0.115 * length;
  swatches.forEach((hex, index) => {
    const x = 1.36 * side * (index - (swatches.length - 1) / 2);
    fillRounded(canvas, hex, { x, y: 0.305 * length, side, radius: side / 2 });
  });
}

async function main() {
  const art = await loadArtwork('highTop');
  const ground = (canvas, radius) => fillRounded(canvas, RED, { x: 0, y: 0, side: SIZE, radius });
  const write = (name, pixels, draw) =>
    writePicture(`assets/app/${name}.png`, pixels, pixels, (canvas) => {
      canvas.scale(pixels / SIZE, pixels / SIZE);
      canvas.translate(SIZE / 2, SIZE / 2);
      draw(canvas);
    });

  write('icon', SIZE, (canvas) => {
    ground(canvas, 0);
    paintEmblem(canvas, art, ON_RED, 860);
  });
  write('favicon', 64, (canvas) => {
    ground(canvas, 220);
    placeShoe(canvas, art, ON_RED.panels, { x: 0, y: -20, length: 920 });
  });
  // Android masks both to a circle. The icon's safe zone is 61% of its width.
  write('adaptive-icon', SIZE, (canvas) => paintEmblem(canvas, art, ON_RED, 530));
  write('splash', SIZE, (canvas) => paintEmblem(canvas, art, ON_PAGE, 740));
}

main();
